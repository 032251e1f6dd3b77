import type { PromoterCoverage } from '@field-visit/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/ui/button';
import { OptionSheet } from '@/ui/select';

const PROMOTER_ORDERS = ['coverage', 'name', 'lastSync'] as const;
export type PromoterOrder = (typeof PROMOTER_ORDERS)[number];

// Above any percent, so that promoters with nothing planned come last.
const NO_COVERAGE_RANK = 101;

const RANKINGS: Record<PromoterOrder, (promoter: PromoterCoverage) => number> = {
  coverage: ({ percent }) => percent ?? NO_COVERAGE_RANK,
  name: () => 0,
  lastSync: ({ lastSyncAt }) => (lastSyncAt ? Date.parse(lastSyncAt) : 0),
};

/** `promoters` arrive in name order, which ties keep. */
export function sortPromoters(promoters: readonly PromoterCoverage[], order: PromoterOrder) {
  const getRank = RANKINGS[order];
  return [...promoters].sort((first, second) => getRank(first) - getRank(second));
}

interface OrderButtonProps {
  order: PromoterOrder;
  onSelect: (order: PromoterOrder) => void;
}

export function OrderButton({ order, onSelect }: OrderButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton
        label={t(`team.order.${order}`)}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        label={t('team.sortBy')}
        options={PROMOTER_ORDERS.map((value) => ({ value, label: t(`team.order.${value}`) }))}
        value={order}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={onSelect}
      />
    </>
  );
}
