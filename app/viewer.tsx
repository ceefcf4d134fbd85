export { Viewer as default } from '@/components/viewer';
