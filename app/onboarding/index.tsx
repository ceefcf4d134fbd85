export { SignIn as default } from '@/components/onboarding/sign-in';
