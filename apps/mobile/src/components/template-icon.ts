import type { SurveyTemplate } from '@field-visit/domain';
import Boxes from 'lucide-react-native/icons/boxes';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Globe from 'lucide-react-native/icons/globe';
import Tag from 'lucide-react-native/icons/tag';
import type { IconSource } from '@/ui/icon';

/** A template has no icon of its own, so it takes one from what most of its fields ask. */
export function getTemplateIcon({ kind, questions }: SurveyTemplate): IconSource {
  if (kind === 'web') return Globe;
  const fieldTypes = questions.flatMap(({ type, products }) => products?.map(() => type) ?? type);
  const isMostly = (type: string) =>
    fieldTypes.filter((fieldType) => fieldType === type).length > fieldTypes.length / 2;
  if (isMostly('price')) return Tag;
  return isMostly('number') ? Boxes : ClipboardList;
}
