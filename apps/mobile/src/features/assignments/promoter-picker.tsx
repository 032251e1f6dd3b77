import type { User } from '@field-visit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchList } from '@/components/search-list';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { RadioRow } from '@/ui/choice-rows';
import { PickerField } from '@/ui/select';

interface PromoterPickerProps {
  users: User[];
  value: User | undefined;
  onSelect: (user: User) => void;
}

function getSearchText({ fullName, username }: User): string {
  return `${fullName} ${username}`;
}

export function PromoterSheet({
  isOpen,
  onClose,
  users,
  value,
  onSelect,
}: PromoterPickerProps & { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} layout="list">
      <SheetHeading title={t('assignments.choosePromoter')} />
      <SearchList
        label={t('assignments.searchPromoters')}
        items={users}
        getText={getSearchText}
        renderItem={({ item: user, index }) => (
          <RadioRow
            title={user.fullName}
            value={user.active ? undefined : t('assignments.disabledAccount')}
            isChecked={user.id === value?.id}
            hasDivider={index > 0}
            onPress={() => {
              onClose();
              onSelect(user);
            }}
          />
        )}
      />
    </BottomSheet>
  );
}

/** Offers only active accounts, because a disabled one cannot work a visit. */
export function PromoterField({
  label,
  error,
  users,
  ...pickerProps
}: PromoterPickerProps & { label: string; error?: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        error={error}
        valueLabel={pickerProps.value?.fullName}
        placeholder={t('assignments.choosePromoter')}
        onPress={() => setIsOpen(true)}
      />
      <PromoterSheet
        {...pickerProps}
        users={users.filter((user) => user.active)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
