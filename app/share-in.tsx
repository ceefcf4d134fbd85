export { ShareIn as default } from '@/components/share-in/share-in';
