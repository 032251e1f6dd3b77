import { listDistinct, type ReportFilter } from '@field-visit/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldPair } from '@/components/field-pair';
import { SearchList } from '@/components/search-list';
import { useStores } from '@/data/stores';
import { useTeam } from '@/data/team';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { RadioRow } from '@/ui/choice-rows';
import { PickerField } from '@/ui/select';

const ALL_ID = '';

interface FilterOption {
  id: string;
  label: string;
}

interface FilterFieldProps {
  label: string;
  allLabel: string;
  options: FilterOption[];
  value: string | undefined;
  onSelect: (value: string | undefined) => void;
}

const getLabel = (option: FilterOption) => option.label;

function FilterField({ label, allLabel, options, value = ALL_ID, onSelect }: FilterFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const items = useMemo(() => [{ id: ALL_ID, label: allLabel }, ...options], [allLabel, options]);
  return (
    <>
      <PickerField
        label={label}
        valueLabel={items.find(({ id }) => id === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} layout="list">
        <SheetHeading title={label} />
        <SearchList
          label={t('reports.search')}
          items={items}
          getText={getLabel}
          renderItem={({ item, index }) => (
            <RadioRow
              title={item.label}
              isChecked={item.id === value}
              hasDivider={index > 0}
              onPress={() => {
                setIsOpen(false);
                onSelect(item.id === ALL_ID ? undefined : item.id);
              }}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}

interface FilterFieldsProps {
  filter: ReportFilter;
  onChange: (filter: ReportFilter) => void;
}

export function FilterFields({ filter, onChange }: FilterFieldsProps) {
  const { t } = useTranslation();
  const { users } = useTeam();
  const { stores } = useStores();
  const promoters = useMemo(
    () => users.map(({ id, fullName }) => ({ id, label: fullName })),
    [users],
  );
  const chains = useMemo(
    () =>
      listDistinct(stores.flatMap(({ chain }) => chain || []))
        .sort((first, second) => first.localeCompare(second))
        .map((chain) => ({ id: chain, label: chain })),
    [stores],
  );
  return (
    <FieldPair>
      <FilterField
        label={t('reports.promoter')}
        allLabel={t('reports.allPromoters')}
        options={promoters}
        value={filter.promoterId}
        onSelect={(promoterId) => onChange({ ...filter, promoterId })}
      />
      <FilterField
        label={t('reports.chain')}
        allLabel={t('reports.allChains')}
        options={chains}
        value={filter.chain}
        onSelect={(chain) => onChange({ ...filter, chain })}
      />
    </FieldPair>
  );
}
