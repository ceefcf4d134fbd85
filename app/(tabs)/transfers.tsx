export { TransferList as default } from '@/components/transfers/transfer-list';
