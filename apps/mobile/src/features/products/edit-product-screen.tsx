import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/snapshot-placeholder';
import { useProducts } from '@/data/products';
import { ProductEditor } from './product-editor';

export function EditProductScreen() {
  const { t } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const { query, products } = useProducts();
  const product = products.find(({ id }) => id === productId);

  if (product) return <ProductEditor key={product.id} product={product} />;
  return (
    <MissingRecordScreen
      title={t('products.editProduct')}
      query={query}
      errorTitle={t('products.loadFailed')}
      notFoundTitle={t('products.notFound')}
    />
  );
}
