export { RecentList as default } from '@/components/recent';
