export { BackupFolder as default } from '@/components/backup/backup-folder';
