import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {formatCounts, formatDateTime} from "../lib/wording";
import {restoreLocalCopy} from "../stores/backupActions";

/** `press(action)` gives the props of a row that runs it. */
export default function LocalCopyRows({copies, press}) {
  const {t} = useTranslation();
  if (copies.length === 0) return null;
  return (
    <RowGroup title={t("backup.copies")} note={t("backup.copiesHelp")}>
      {copies.map((copy) => (
        <Row
          key={copy.slot}
          label={formatDateTime(copy.savedAt)}
          detail={copy.counts && t("backup.counts", formatCounts(copy.counts))}
          {...press(() => restoreLocalCopy(copy))}
        />
      ))}
    </RowGroup>
  );
}
