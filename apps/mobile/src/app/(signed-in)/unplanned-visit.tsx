export { UnplannedVisitScreen as default } from '@/features/today/unplanned-visit-screen';
