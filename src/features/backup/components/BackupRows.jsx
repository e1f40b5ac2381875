import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {showError} from "../../../shared/lib/showError";
import {formatDateTime, deviceAndSizeOf} from "../lib/wording";
import {restoreFromDrive} from "../stores/backupActions";
import {useSyncStatus} from "../stores/syncStatus";

export default function BackupRows() {
  const {t} = useTranslation();
  const {backups, working, online} = useSyncStatus();
  if (backups.length === 0) return null;
  return (
    <RowGroup title={t("backup.list")} note={t("backup.listHelp")}>
      {backups.map((backup) => (
        <Row
          key={backup.fileId}
          label={formatDateTime(backup.createdAt)}
          detail={deviceAndSizeOf(backup)}
          disabled={working || !online}
          onPress={() => restoreFromDrive(backup).catch(showError)}
        />
      ))}
    </RowGroup>
  );
}
