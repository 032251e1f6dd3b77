export { NewStoreScreen as default } from '@/features/stores/store-editor-screen';
