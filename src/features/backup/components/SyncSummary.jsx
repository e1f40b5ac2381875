import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import {useTranslation} from "react-i18next";
import Notice from "../../../shared/components/Notice";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import {errorText} from "../../../shared/i18n/errorText";
import {useSetting} from "../../../shared/stores/recordStore";
import {stateOf, troubleOf} from "../lib/syncState";
import {formatMoment} from "../lib/wording";
import {useSyncPosition, useSyncStatus} from "../stores/backupStore";

const ICONS = {
  offline: CloudOff,
  working: RefreshCw,
  waiting: CloudUpload,
  stopped: CloudAlert,
  done: CloudCheck,
};

/** How the sync stands, and what it needs from the user. */
export default function SyncSummary() {
  const {t} = useTranslation();
  const status = useSyncStatus();
  const blocked = useSyncPosition((position) => position.blocked);
  const lastSyncAt = useSetting("lastSyncAt");
  const {question, problem, online} = status;
  const trouble = troubleOf(blocked, online ? problem : null);
  const state = stateOf(status, trouble);
  return (
    <>
      <RowGroup>
        <Row
          aria-live="polite"
          icon={ICONS[state]}
          label={t(`backup.states.${state}`)}
          detail={
            lastSyncAt
              ? t("backup.lastSync", {time: formatMoment(lastSyncAt)})
              : t("backup.neverSynced")
          }
        />
      </RowGroup>
      {trouble && <Notice message={errorText(trouble)} />}
      {question && (
        <Notice title={t(`backup.questions.${question.kind}`)} message={t("backup.chooseHelp")} />
      )}
    </>
  );
}
