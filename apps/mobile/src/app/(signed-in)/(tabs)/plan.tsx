export { PlanScreen as default } from '@/features/assignments/plan-screen';
