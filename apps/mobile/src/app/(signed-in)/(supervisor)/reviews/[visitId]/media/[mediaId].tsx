export { ReviewMediaScreen as default } from '@/features/review/review-media-screen';
