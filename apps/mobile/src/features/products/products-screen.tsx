import type { Product } from '@field-visit/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Package from 'lucide-react-native/icons/package';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchivableList } from '@/components/archivable-list';
import { LibraryActionBar } from '@/components/library-action-bar';
import { LibraryLayout } from '@/components/library-layout';
import { describeProduct, getProductSearchText } from '@/components/product-texts';
import { useSearch } from '@/components/use-search';
import { useUnsentStatus } from '@/components/use-unsent-status';
import { useProducts } from '@/data/products';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';

function ProductRow({ product, hasDivider }: { product: Product; hasDivider: boolean }) {
  const unsentStatus = useUnsentStatus('products', product.id);
  return (
    <ListRow
      title={product.name}
      subtitle={describeProduct(product)}
      leading={<IconTile icon={product.archived ? Archive : Package} />}
      trailing={!unsentStatus.status && <Icon source={ChevronRight} color="textSecondary" />}
      hasDivider={hasDivider}
      onPress={() => router.navigate(`/products/${product.id}`)}
      {...unsentStatus}
    />
  );
}

export function ProductsScreen() {
  const { t } = useTranslation();
  const { query, products } = useProducts();
  const [searchText, setSearchText] = useState('');
  const matchingProducts = useSearch(products, getProductSearchText, searchText);

  const isEmpty = products.length === 0;
  const describeCount = (count: number) => t('products.count', { count });
  const search = { label: t('products.search'), value: searchText, onChange: setSearchText };
  return (
    <LibraryLayout
      section="products"
      query={query}
      errorTitle={t('products.loadFailed')}
      overline={describeCount(products.filter((product) => !product.archived).length)}
      search={isEmpty ? undefined : search}
    >
      <ArchivableList
        records={matchingProducts}
        renderRow={(product, hasDivider) => (
          <ProductRow product={product} hasDivider={hasDivider} />
        )}
        archivedTitle={t('products.archivedSection')}
        describeCount={describeCount}
        emptyState={
          <EmptyState
            icon={isEmpty ? Package : SearchX}
            title={t(isEmpty ? 'products.emptyTitle' : 'products.noMatchTitle')}
            message={t(isEmpty ? 'products.emptyMessage' : 'products.noMatchMessage')}
          />
        }
        query={query}
      />
      <LibraryActionBar kind="products" createLabel={t('products.create')} />
    </LibraryLayout>
  );
}
