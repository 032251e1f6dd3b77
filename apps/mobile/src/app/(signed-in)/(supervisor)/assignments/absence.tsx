export { AbsenceScreen as default } from '@/features/assignments/absence-screen';
