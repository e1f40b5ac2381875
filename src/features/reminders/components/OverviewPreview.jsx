import {useTranslation} from "react-i18next";
import Field from "../../../shared/components/Field";

export default function OverviewPreview() {
  const {t} = useTranslation();
  return <Field hint={t("reminders.overview.empty")} />;
}
