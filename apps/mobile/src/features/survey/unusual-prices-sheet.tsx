import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { UnusualPrice } from '@/components/survey-form/previous-values';
import { useSession } from '@/data/contexts';
import { useFormat } from '@/i18n/use-format';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

const MAX_LISTED_COUNT = 5;

interface UnusualPricesSheetProps {
  /** The sheet is open while this is not empty. */
  prices: UnusualPrice[];
  onClose: () => void;
  onReview: () => void;
  onConfirm: () => void;
}

export function UnusualPricesSheet(props: UnusualPricesSheetProps) {
  const { prices, onClose, onReview, onConfirm } = props;
  const { t } = useTranslation();
  const { currency } = useSession();
  const { formatPrice } = useFormat();
  const count = prices.length;
  return (
    <BottomSheet isOpen={count > 0} onClose={onClose}>
      <SheetHeading
        icon={TriangleAlert}
        title={t('survey.unusualPrices.title', { count })}
        message={t('survey.unusualPrices.message', { count })}
      />
      <View>
        {prices.slice(0, MAX_LISTED_COUNT).map(({ key, product, current, previous }) => (
          <ListRow
            key={key}
            hasDivider
            title={product.name}
            subtitle={t('survey.unusualPrices.change', {
              current: formatPrice(current, currency),
              previous: formatPrice(previous, currency),
            })}
          />
        ))}
        {count > MAX_LISTED_COUNT && (
          <Text variant="bodySmall" color="textSecondary">
            {t('survey.unusualPrices.unlistedCount', { count: count - MAX_LISTED_COUNT })}
          </Text>
        )}
      </View>
      <ButtonRow>
        <Button variant="tonal" label={t('survey.unusualPrices.confirm')} onPress={onConfirm} />
        <Button label={t('survey.unusualPrices.review')} onPress={onReview} />
      </ButtonRow>
    </BottomSheet>
  );
}
