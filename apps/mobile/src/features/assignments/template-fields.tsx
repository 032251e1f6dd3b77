import type { SurveyTemplate, Visit } from '@field-visit/domain';
import Asterisk from 'lucide-react-native/icons/asterisk';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeTemplateContent } from '@/components/template-texts';
import { CheckboxRow } from '@/ui/choice-rows';
import { FieldError } from '@/ui/field';
import { SectionHeader } from '@/ui/headers';
import { Pill } from '@/ui/pill';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useHasLargeText } from '@/ui/theme';
import { MIN_TARGET_SIZE, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { FieldAnchor } from './form-scroll-view';
import type { FieldGroupForm } from './use-plan-form';

export type TemplateSelection = Pick<Visit, 'templateIds' | 'requiredTemplateIds'>;

interface TemplateFieldsProps {
  templates: SurveyTemplate[];
  form: FieldGroupForm<TemplateSelection>;
}

function setMembership(ids: string[], id: string, isMember: boolean): string[] {
  const otherIds = ids.filter((otherId) => otherId !== id);
  return isMember ? [...otherIds, id] : otherIds;
}

interface RequiredSwitchProps {
  title: string;
  isRequired: boolean;
  onPress: () => void;
}

function RequiredSwitch({ title, isRequired, onPress }: RequiredSwitchProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="switch"
      aria-label={t('assignments.requiredLabel', { title })}
      aria-checked={isRequired}
      onPress={onPress}
      style={styles.requiredSwitch}
    >
      <Pill
        icon={isRequired ? Asterisk : CircleDashed}
        label={t(isRequired ? 'assignments.required' : 'assignments.optional')}
      />
    </Touchable>
  );
}

/** A selected template starts as required. An archived one is listed only if already assigned. */
export function TemplateFields({ templates, form }: TemplateFieldsProps) {
  const { t } = useTranslation();
  const { templateIds, requiredTemplateIds } = form.draft;
  const hasLargeText = useHasLargeText();
  const [initialIds] = useState(templateIds);
  const listedTemplates = templates
    .filter(({ id, archived }) => !archived || initialIds.includes(id))
    .sort((first, second) => first.title.localeCompare(second.title));

  function renderTemplate(template: SurveyTemplate, index: number) {
    const { id, title } = template;
    const isSelected = templateIds.includes(id);
    const isRequired = requiredTemplateIds.includes(id);
    const toggleRequired = () =>
      form.updateDraft({
        templateIds,
        requiredTemplateIds: setMembership(requiredTemplateIds, id, !isRequired),
      });
    const requiredSwitch = isSelected && (
      <RequiredSwitch title={title} isRequired={isRequired} onPress={toggleRequired} />
    );
    return (
      <Fragment key={id}>
        <CheckboxRow
          title={title}
          value={isSelected ? undefined : describeTemplateContent(t, template)}
          isChecked={isSelected}
          hasDivider={index > 0}
          action={!hasLargeText && requiredSwitch}
          onPress={() =>
            form.updateDraft({
              templateIds: setMembership(templateIds, id, !isSelected),
              requiredTemplateIds: setMembership(requiredTemplateIds, id, !isSelected),
            })
          }
        />
        {hasLargeText && <Row justify="flex-end">{requiredSwitch}</Row>}
      </Fragment>
    );
  }

  return (
    <FieldAnchor fieldName="templateIds">
      <SectionHeader
        title={t('assignments.surveys')}
        trailing={t('assignments.selectedCount', { count: templateIds.length })}
      />
      <FieldError message={form.errors.get('templateIds')} />
      {listedTemplates.map(renderTemplate)}
      {listedTemplates.length === 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {t('assignments.noTemplates')}
        </Text>
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  requiredSwitch: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
});
