export { Player as default } from '@/components/player';
