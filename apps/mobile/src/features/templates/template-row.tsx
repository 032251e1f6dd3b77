import { type SurveyTemplate } from '@field-visit/domain';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { getTemplateIcon } from '@/components/template-icon';
import { describeTemplateContent } from '@/components/template-texts';
import { useUnsentStatus } from '@/components/use-unsent-status';
import { IconButton } from '@/ui/button';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { openTemplate } from './navigation';

interface TemplateRowProps {
  template: SurveyTemplate;
  hasDivider: boolean;
  onOpenMenu: (template: SurveyTemplate) => void;
}

export function TemplateRow({ template, hasDivider, onOpenMenu }: TemplateRowProps) {
  const { t } = useTranslation();
  const { id, title, version, archived } = template;
  const unsentStatus = useUnsentStatus('survey_templates', id);
  const content = describeTemplateContent(t, template);
  return (
    <ListRow
      title={title}
      // The server numbers versions, so an unsent edit has no number yet.
      subtitle={unsentStatus.status ? content : t('templates.summary', { content, version })}
      leading={<IconTile icon={archived ? Archive : getTemplateIcon(template)} />}
      hasDivider={hasDivider}
      onPress={() => openTemplate(id)}
      action={
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          label={t('templates.actionsFor', { title })}
          onPress={() => onOpenMenu(template)}
        />
      }
      {...unsentStatus}
    />
  );
}
