export { DeviceList as default } from '@/components/onboarding/device-list';
