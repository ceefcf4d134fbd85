export { BackupSettings as default } from '@/components/backup/backup-settings';
