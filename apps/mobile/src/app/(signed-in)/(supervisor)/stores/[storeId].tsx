export { EditStoreScreen as default } from '@/features/stores/store-editor-screen';
