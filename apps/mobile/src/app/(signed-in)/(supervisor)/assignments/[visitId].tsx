export { EditVisitScreen as default } from '@/features/assignments/edit-visit-screen';
