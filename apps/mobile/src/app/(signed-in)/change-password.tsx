export { ChangePasswordScreen as default } from '@/features/password/change-password-screen';
