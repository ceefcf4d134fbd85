export { OfflineLibrary as default } from '@/components/offline/offline-library';
