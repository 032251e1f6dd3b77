import type { QuestionType } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from '@/ui/icon';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { isAskedPerProduct, type QuestionDraft } from './template-draft';

export const QUESTION_TYPE_ICONS: Record<QuestionType, IconSource> = {
  number: Hash,
  price: DollarSign,
  yesno: ToggleLeft,
  choice: List,
  text: Type,
  photo: Camera,
};

export function getQuestionTitle(t: TFunction, { label }: QuestionDraft): string {
  return label.trim() || t('templates.question.untitled');
}

export function describeQuestion(t: TFunction, question: QuestionDraft): string {
  const { type, options, products, required, condition } = question;
  return [
    type === 'choice'
      ? t('templates.question.choiceSummary', { count: options.length })
      : t(`templates.question.type.${type}`),
    isAskedPerProduct(question) && t('products.count', { count: products.length }),
    t(required ? 'templates.question.requiredSummary' : 'templates.question.optionalSummary'),
    condition && t('templates.condition.summary'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The texts of a collapsed question. `error` replaces its description. */
export function QuestionSummary({ question, error }: { question: QuestionDraft; error?: string }) {
  const { t } = useTranslation();
  const color = error === undefined ? 'textSecondary' : 'danger';
  const icon = error === undefined ? QUESTION_TYPE_ICONS[question.type] : CircleAlert;
  return (
    <Column isFlexible style={styles.summary}>
      <Text variant="bodyStrong" numberOfLines={2}>
        {getQuestionTitle(t, question)}
      </Text>
      <Row gap="xs" align="flex-start">
        <Column style={styles.icon}>
          <Icon source={icon} size={14} color={color} />
        </Column>
        <Text variant="bodySmall" color={color} style={styles.description}>
          {error ?? describeQuestion(t, question)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.sm },
  icon: { paddingTop: 3 },
  description: { flex: 1 },
});
