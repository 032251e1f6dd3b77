export { PromoterDayScreen as default } from '@/features/team/promoter-day-screen';
