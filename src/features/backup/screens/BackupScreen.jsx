import CloudOff from "@lucide/icons/icons/cloud-off";
import FileUp from "@lucide/icons/icons/file-up";
import LogOut from "@lucide/icons/icons/log-out";
import Undo from "@lucide/icons/icons/undo-2";
import {useEffect} from "react";
import Button from "../../../shared/components/Button";
import Notice from "../../../shared/components/Notice";
import Page from "../../../shared/components/Page";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import Typography from "../../../shared/components/Typography";
import {useFeature} from "../../../shared/hooks/useFeature";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {reportError} from "../../../shared/lib/crashReports";
import {showError} from "../../../shared/lib/showError";
import BackupRows from "../components/BackupRows";
import LocalCopyRows from "../components/LocalCopyRows";
import SyncSummary from "../components/SyncSummary";
import {watchConnection} from "../lib/connection";
import {isDriveSetUp} from "../lib/drive/googleDrive";
import {sync} from "../lib/syncRunner";
import {formatDateTime} from "../lib/wording";
import {
  askWhichVersion,
  backUpNow,
  restoreFromFile,
  signIn,
  signOut,
  undoRestore,
} from "../stores/backupActions";
import {loadLocalCopies, undoTargetOf, useLocalCopies} from "../stores/localCopies";
import {useSyncMetadata} from "../stores/syncMetadata";
import {useSyncStatus} from "../stores/syncStatus";

export default function BackupScreen() {
  const {t} = useTranslation();
  const {locked, guard} = useFeature("backup");
  const {writer, blocked} = useSyncMetadata();
  const {copies} = useLocalCopies();
  const undo = undoTargetOf(copies);
  const {working, online, question} = useSyncStatus();
  const setUp = isDriveSetUp();
  const signedIn = setUp && !locked && Boolean(writer);
  const press = (action) => ({disabled: working, onPress: guard(() => action().catch(showError))});

  useEffect(() => {
    loadLocalCopies().catch(reportError);
  }, []);

  useEffect(() => {
    if (!setUp) return undefined;
    sync();
    return watchConnection();
  }, [setUp]);

  function mainAction() {
    if (!signedIn || blocked === "signIn") {
      return {...press(signIn), label: t("backup.signIn"), disabled: working || !online};
    }
    if (question) return {...press(() => askWhichVersion(question)), label: t("backup.choose")};
    return {...press(backUpNow), label: t("backup.now")};
  }

  return (
    <Page title={t("settings.rows.Backup")} footer={setUp && <Button {...mainAction()} />}>
      {!setUp && (
        <Notice
          quiet
          icon={CloudOff}
          title={t("backup.notSetUp")}
          message={t("backup.notSetUpHelp")}
        />
      )}
      {setUp && !signedIn && (
        <>
          <Typography tone="secondary">{t("backup.intro")}</Typography>
          {!online && <Notice quiet icon={CloudOff} title={t("backup.states.offline")} />}
        </>
      )}
      {signedIn && <SyncSummary />}
      {signedIn && <BackupRows />}
      <RowGroup>
        <Row icon={FileUp} label={t("backup.fromFile")} {...press(restoreFromFile)} />
        {undo && (
          <Row
            icon={Undo}
            label={t("backup.undo")}
            detail={t("backup.undoHelp", {time: formatDateTime(undo.savedAt)})}
            {...press(() => undoRestore(undo))}
          />
        )}
        {signedIn && <Row icon={LogOut} label={t("backup.signOut")} {...press(signOut)} />}
      </RowGroup>
      <LocalCopyRows copies={copies.filter((copy) => copy !== undo)} press={press} />
    </Page>
  );
}
