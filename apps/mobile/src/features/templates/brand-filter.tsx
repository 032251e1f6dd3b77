import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/ui/text';
import { GUTTER, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const CHIP_MARGIN = 6;

interface BrandFilterProps {
  brands: string[];
  /** Null for all brands. */
  value: string | null;
  onSelect: (brand: string | null) => void;
}

export function BrandFilter({ brands, value, onSelect }: BrandFilterProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('products.brand')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[null, ...brands].map((brand) => {
        const isSelected = brand === value;
        return (
          <Touchable
            key={brand ?? ''}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: CHIP_MARGIN, bottom: CHIP_MARGIN }}
            fill={isSelected ? 'selected' : 'surface'}
            onPress={() => onSelect(brand)}
            style={styles.chip}
          >
            <Text variant="label" color={isSelected ? 'onSelected' : 'text'}>
              {brand ?? t('templates.products.allBrands')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  chips: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: CHIP_MARGIN },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
