export { ProductEditor as default } from '@/features/products/product-editor';
