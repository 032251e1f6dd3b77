export { EditRecurringAssignmentScreen as default } from '@/features/assignments/edit-recurring-assignment-screen';
