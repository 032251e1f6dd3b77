export { NewAssignmentScreen as default } from '@/features/assignments/new-assignment-screen';
