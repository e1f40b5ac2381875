export const BACKUP_SCREENS = {
  Backup: () => require("../../../features/backup/screens/BackupScreen"),
};
