import CloudCheck from "@lucide/icons/icons/cloud-check";
import CloudAlert from "@lucide/icons/icons/cloud-exclamation-point";
import CloudOff from "@lucide/icons/icons/cloud-off";
import CloudUpload from "@lucide/icons/icons/cloud-upload";
import RefreshCw from "@lucide/icons/icons/refresh-cw";
import Notice from "../../../shared/components/Notice";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useSetting} from "../../../shared/stores/recordStore";
import {currentError, isRetryable, syncErrorText} from "../lib/syncErrors";
import {formatDateTime} from "../lib/wording";
import {useSyncMetadata} from "../stores/syncMetadata";
import {useSyncStatus} from "../stores/syncStatus";

const ICONS = {
  offline: CloudOff,
  working: RefreshCw,
  waiting: CloudUpload,
  stopped: CloudAlert,
  done: CloudCheck,
};

/** Names a text under `backup.states`. */
function stateOf({online, working, pending, question}, error) {
  if (!online) return "offline";
  if (working) return "working";
  if (question || (error && !isRetryable(error))) return "stopped";
  return pending ? "waiting" : "done";
}

/** How the sync stands, and what it needs from the user. */
export default function SyncSummary() {
  const {t} = useTranslation();
  const status = useSyncStatus();
  const blocked = useSyncMetadata((metadata) => metadata.blocked);
  const lastSyncAt = useSetting("lastSyncAt");
  const {question, problem, online} = status;
  const error = currentError(blocked, online ? problem : null);
  const state = stateOf(status, error);
  return (
    <>
      <RowGroup>
        <Row
          aria-live="polite"
          icon={ICONS[state]}
          label={t(`backup.states.${state}`)}
          detail={
            lastSyncAt
              ? t("backup.lastSync", {time: formatDateTime(lastSyncAt)})
              : t("backup.neverSynced")
          }
        />
      </RowGroup>
      {error && <Notice message={syncErrorText(error)} />}
      {question && (
        <Notice title={t(`backup.questions.${question.kind}`)} message={t("backup.chooseHelp")} />
      )}
    </>
  );
}
