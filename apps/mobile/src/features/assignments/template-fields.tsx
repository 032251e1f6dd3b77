import type { SurveyTemplate, Visit } from '@field-visit/domain';
import Asterisk from 'lucide-react-native/icons/asterisk';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeTemplateContent } from '@/components/template-texts';
import { CheckboxRow } from '@/ui/choice-rows';
import { FieldError } from '@/ui/field';
import { SectionHeader } from '@/ui/headers';
import { Pill } from '@/ui/pill';
import { Text } from '@/ui/text';
import { MIN_TARGET_SIZE, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export type TemplateSelection = Pick<Visit, 'templateIds' | 'requiredTemplateIds'>;

interface TemplateFieldsProps {
  templates: SurveyTemplate[];
  value: TemplateSelection;
  error: string | undefined;
  onChange: (selection: TemplateSelection) => void;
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
export function TemplateFields({ templates, value, error, onChange }: TemplateFieldsProps) {
  const { t } = useTranslation();
  const { templateIds, requiredTemplateIds } = value;
  const [initialIds] = useState(templateIds);
  const listedTemplates = templates
    .filter(({ id, archived }) => !archived || initialIds.includes(id))
    .sort((first, second) => first.title.localeCompare(second.title));

  function renderTemplate(template: SurveyTemplate, index: number) {
    const { id, title } = template;
    const isSelected = templateIds.includes(id);
    const isRequired = requiredTemplateIds.includes(id);
    const toggleRequired = () =>
      onChange({
        templateIds,
        requiredTemplateIds: setMembership(requiredTemplateIds, id, !isRequired),
      });
    return (
      <CheckboxRow
        key={id}
        title={title}
        value={isSelected ? undefined : describeTemplateContent(t, template)}
        isChecked={isSelected}
        hasDivider={index > 0}
        action={
          isSelected && (
            <RequiredSwitch title={title} isRequired={isRequired} onPress={toggleRequired} />
          )
        }
        onPress={() =>
          onChange({
            templateIds: setMembership(templateIds, id, !isSelected),
            requiredTemplateIds: setMembership(requiredTemplateIds, id, !isSelected),
          })
        }
      />
    );
  }

  return (
    <View>
      <SectionHeader
        title={t('assignments.surveys')}
        trailing={t('assignments.selectedCount', { count: templateIds.length })}
      />
      <FieldError message={error} />
      {listedTemplates.map(renderTemplate)}
      {listedTemplates.length === 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {t('assignments.noTemplates')}
        </Text>
      )}
    </View>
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
