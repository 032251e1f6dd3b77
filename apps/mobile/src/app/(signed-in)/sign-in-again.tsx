export { SignInAgainScreen as default } from '@/features/sign-in/sign-in-again-screen';
