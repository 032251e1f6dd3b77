export { ChoosePasswordScreen as default } from '@/features/password/choose-password-screen';
