import X from "@lucide/icons/icons/x";
import Button from "../../../shared/components/Button";
import IconButton from "../../../shared/components/IconButton";
import Page from "../../../shared/components/Page";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import ImportChoices from "../components/ImportChoices";
import JobProgress from "../components/JobProgress";
import OutcomeList from "../components/OutcomeList";
import TransferMenu from "../components/TransferMenu";
import {useImport} from "../hooks/useImport";
import {useJob} from "../hooks/useJob";
import {shareExport} from "../stores/transferActions";

export default function TransferScreen() {
  const {t} = useTranslation();
  const {progress, run} = useJob();
  const importing = useImport(run);
  const {step, plan, reset} = importing;
  const footerOf = (buttons) => (progress === null ? buttons : <JobProgress share={progress} />);

  if (step === "start") {
    return (
      <Page title={t("settings.rows.Transfer")} footer={footerOf(null)}>
        <TransferMenu importing={importing} onExport={(format) => run(() => shareExport(format))} />
      </Page>
    );
  }
  if (step === "report") {
    return (
      <Page
        key="report"
        title={t("transfer.report")}
        scroll={false}
        footer={<Button label={t("common.ok")} onPress={reset} />}
      >
        <OutcomeList plan={plan} saved />
      </Page>
    );
  }
  return (
    <Page
      title={t("transfer.preview")}
      scroll={false}
      actions={
        <IconButton
          icon={X}
          label={t("common.cancel")}
          onPress={reset}
          disabled={progress !== null}
        />
      }
      footer={footerOf(
        <Button label={t("transfer.import")} disabled={!plan} onPress={importing.save} />,
      )}
    >
      <OutcomeList plan={plan}>
        <ImportChoices importing={importing} />
      </OutcomeList>
    </Page>
  );
}
