import {
  indexById,
  listDistinct,
  MAX_PRODUCTS_PER_QUESTION,
  type QuestionProduct,
} from '@field-visit/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeProduct, getProductSearchText } from '@/components/product-texts';
import { useSearch } from '@/components/use-search';
import { useProducts } from '@/data/products';
import { SheetHeading } from '@/ui/bottom-sheet';
import { Button, TextButton } from '@/ui/button';
import { CheckboxRow } from '@/ui/choice-rows';
import { FieldError } from '@/ui/field';
import { SearchField } from '@/ui/search-field';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { GUTTER, MIN_TARGET_SIZE, spacing } from '@/ui/tokens';
import { BrandFilter } from './brand-filter';
import { PickerEmptyState } from './picker-empty-state';

type Candidate = QuestionProduct & { archived?: boolean };

interface ProductPickerProps {
  selection: QuestionProduct[];
  /** Called for every change, so that closing the sheet loses nothing. */
  onChange: (selection: QuestionProduct[]) => void;
  onDone: () => void;
}

/** The active catalog, preceded by the selected products that it no longer offers. */
function useCandidates(selection: QuestionProduct[]) {
  const { query, products } = useProducts();
  const [initialSelection] = useState(selection);
  const candidates = useMemo((): Candidate[] => {
    const productsById = indexById<Candidate>(products);
    const unavailableProducts = initialSelection
      .filter(({ id }) => productsById.get(id)?.archived !== false)
      .map((copy) => productsById.get(copy.id) ?? copy);
    return [...unavailableProducts, ...products.filter((product) => !product.archived)];
  }, [products, initialSelection]);
  return { query, candidates };
}

export function ProductPicker({ selection, onChange, onDone }: ProductPickerProps) {
  const { t } = useTranslation();
  const { query, candidates } = useCandidates(selection);
  const [searchText, setSearchText] = useState('');
  const [brand, setBrand] = useState<string | null>(null);
  const brands = useMemo(
    () => listDistinct(candidates.flatMap((product) => product.brand ?? [])).sort(),
    [candidates],
  );
  const matches = useSearch(candidates, getProductSearchText, searchText).filter(
    (product) => brand === null || product.brand === brand,
  );
  const selectedIds = new Set(selection.map(({ id }) => id));
  const unselectedMatches = matches.filter(({ id }) => !selectedIds.has(id));
  const limit = MAX_PRODUCTS_PER_QUESTION;

  const selectProducts = (products: Candidate[]) => onChange([...selection, ...products]);
  function deselectProducts(products: Candidate[]): void {
    const removedIds = new Set(products.map(({ id }) => id));
    onChange(selection.filter(({ id }) => !removedIds.has(id)));
  }

  return (
    <Column isFlexible gap="sm">
      <Row gap="md" justify="space-between" style={styles.heading}>
        <SheetHeading title={t('products.title')} />
        {unselectedMatches.length > 0 && (
          <TextButton
            label={t('templates.products.selectAll', { count: matches.length })}
            onPress={() => selectProducts(unselectedMatches)}
          />
        )}
        {unselectedMatches.length === 0 && matches.length > 0 && (
          <TextButton
            label={t('templates.products.clearAll', { count: matches.length })}
            onPress={() => deselectProducts(matches)}
          />
        )}
      </Row>
      {candidates.length > 0 && (
        <SearchField label={t('products.search')} value={searchText} onChange={setSearchText} />
      )}
      {brands.length > 1 && <BrandFilter brands={brands} value={brand} onSelect={setBrand} />}
      <Column isFlexible style={styles.list}>
        <FlashList
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <CheckboxRow
              title={item.name}
              subtitle={describeProduct(item)}
              value={item.archived ? t('products.archived') : undefined}
              isChecked={selectedIds.has(item.id)}
              hasDivider={index > 0}
              onPress={() =>
                selectedIds.has(item.id) ? deselectProducts([item]) : selectProducts([item])
              }
            />
          )}
          ListEmptyComponent={
            candidates.length === 0 ? (
              <PickerEmptyState query={query} />
            ) : (
              <Text color="textSecondary" isCentered style={styles.noMatch}>
                {t('products.noMatchTitle')}
              </Text>
            )
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.listContent}
        />
      </Column>
      {selection.length > limit && (
        <FieldError message={t('templates.products.limit', { limit })} />
      )}
      <Button
        label={
          selection.length > 0
            ? t('templates.products.use', { count: selection.length })
            : t('common.close')
        }
        onPress={onDone}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TARGET_SIZE, flexWrap: 'wrap', marginTop: -spacing.md },
  list: { marginHorizontal: -GUTTER },
  listContent: { paddingHorizontal: GUTTER },
  noMatch: { paddingVertical: spacing.xxl },
});
