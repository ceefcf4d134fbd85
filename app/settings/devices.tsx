export { ManageDevices as default } from '@/components/devices/manage-devices';
