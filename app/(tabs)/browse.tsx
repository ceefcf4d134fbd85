export { Browser as default } from '@/components/browser';
