export { RecurringAssignmentsScreen as default } from '@/features/assignments/recurring-assignments-screen';
