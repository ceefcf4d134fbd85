export { AddByAddress as default } from '@/components/onboarding/add-by-address';
