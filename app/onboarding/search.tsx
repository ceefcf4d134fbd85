export { LocalSearch as default } from '@/components/onboarding/local-search';
