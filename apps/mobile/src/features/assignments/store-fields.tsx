import type { Store } from '@field-visit/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SearchList } from '@/components/search-list';
import { getStoreSearchText } from '@/components/store-texts';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { Button, IconButton, TextButton } from '@/ui/button';
import { CheckboxRow } from '@/ui/choice-rows';
import { FieldError } from '@/ui/field';
import { SectionHeader } from '@/ui/headers';
import { Divider } from '@/ui/list-row';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useHasLargeText } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { FieldAnchor } from './form-scroll-view';
import { TimeField } from './time-fields';
import type { FormErrors } from './use-plan-form';

const TIME_FIELD_WIDTH = 82;

export interface SelectedStore {
  store: Store;
  timeText: string;
}

interface SelectedStoreRowProps extends SelectedStore {
  isAlreadyPlanned: boolean;
  error: string | undefined;
  onChangeTime: (timeText: string) => void;
  onRemove: () => void;
}

function SelectedStoreRow(props: SelectedStoreRowProps) {
  const { store, timeText, isAlreadyPlanned, error, onChangeTime, onRemove } = props;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const timeField = (
    <View style={{ width: TIME_FIELD_WIDTH * Math.max(1, fontScale) }}>
      <TimeField
        label={t('assignments.timeAt', { store: store.name })}
        isLabelHidden
        isInvalid={error !== undefined}
        value={timeText}
        onChangeText={onChangeTime}
        style={styles.timeInput}
      />
    </View>
  );
  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="md">
        {!hasLargeText && timeField}
        <Column isFlexible>
          <Text variant="bodyStrong">{store.name}</Text>
          <Text variant="bodySmall" color={isAlreadyPlanned ? 'warning' : 'textSecondary'}>
            {isAlreadyPlanned ? t('assignments.alreadyPlanned') : store.address}
          </Text>
        </Column>
        <View style={styles.removeButton}>
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('assignments.removeStore', { store: store.name })}
            onPress={onRemove}
          />
        </View>
      </Row>
      {hasLargeText && timeField}
      <FieldError message={error} />
    </Column>
  );
}

interface StoreFieldsProps {
  stores: Store[];
  value: SelectedStore[];
  plannedStoreIds: ReadonlySet<string>;
  /** Keyed by `stores` for the list, and by store id for a time. */
  errors: FormErrors;
  onChange: (value: SelectedStore[]) => void;
}

export function StoreFields({
  stores,
  value,
  plannedStoreIds,
  errors,
  onChange,
}: StoreFieldsProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedIds = new Set(value.map(({ store }) => store.id));
  const closePicker = () => setIsPickerOpen(false);

  function toggleStore(store: Store): void {
    if (selectedIds.has(store.id)) onChange(value.filter((item) => item.store.id !== store.id));
    else onChange([...value, { store, timeText: '' }]);
  }

  function setTimeText(store: Store, timeText: string): void {
    onChange(value.map((item) => (item.store.id === store.id ? { store, timeText } : item)));
  }

  return (
    <FieldAnchor fieldName="stores">
      <SectionHeader
        title={t('assignments.stores')}
        trailing={
          stores.length > 0 && (
            <TextButton
              icon={Plus}
              label={t('assignments.addStore')}
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
      />
      {value.map(({ store, timeText }, index) => (
        <FieldAnchor key={store.id} fieldName={store.id}>
          {index > 0 && <Divider />}
          <SelectedStoreRow
            store={store}
            timeText={timeText}
            isAlreadyPlanned={plannedStoreIds.has(store.id)}
            error={errors.get(store.id)}
            onChangeTime={(text) => setTimeText(store, text)}
            onRemove={() => toggleStore(store)}
          />
        </FieldAnchor>
      ))}
      {value.length === 0 && (
        <Text variant="bodySmall" color="textSecondary" style={styles.row}>
          {t(stores.length > 0 ? 'assignments.storesHint' : 'assignments.noStores')}
        </Text>
      )}
      <FieldError message={errors.get('stores')} />
      <BottomSheet isOpen={isPickerOpen} onClose={closePicker} layout="list">
        <SheetHeading title={t('assignments.chooseStores')} />
        <SearchList
          label={t('stores.search')}
          items={stores}
          getText={getStoreSearchText}
          renderItem={({ item: store, index }) => (
            <CheckboxRow
              title={store.name}
              subtitle={store.address}
              isChecked={selectedIds.has(store.id)}
              hasDivider={index > 0}
              onPress={() => toggleStore(store)}
            />
          )}
        />
        <Button
          label={
            value.length > 0
              ? t('assignments.doneWithCount', { count: value.length })
              : t('assignments.done')
          }
          onPress={closePicker}
        />
      </BottomSheet>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  timeInput: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  removeButton: { marginHorizontal: -spacing.md },
});
