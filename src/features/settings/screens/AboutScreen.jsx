import Constants from "expo-constants";
import {useState} from "react";
import notices from "../../../shared/assets/data/notices.json";
import BlankSlate from "../../../shared/components/BlankSlate";
import Page from "../../../shared/components/Page";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import Sheet from "../../../shared/components/Sheet";
import Typography from "../../../shared/components/Typography";
import {useTranslation} from "../../../shared/i18n/useTranslation";

const paragraphOf = (text, at) => (
  <Typography key={at} variant="detail" tone="secondary">
    {text}
  </Typography>
);

export default function AboutScreen({navigation}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(null);
  const version = Constants.expoConfig?.version;
  return (
    <Page title={t("settings.rows.About")}>
      <BlankSlate title={t("app.name")} message={version && t("about.version", {version})} />
      {[t("about.nameDays"), t("about.translations")].map(paragraphOf)}
      <RowGroup title={t("about.notices")}>
        {notices.map((notice) => (
          <Row
            key={notice.title}
            label={notice.title}
            detail={notice.covers}
            onPress={() => setOpen(notice)}
          />
        ))}
        <Row label={t("licenses.title")} onPress={() => navigation.navigate("Licenses")} />
      </RowGroup>
      {open && (
        <Sheet title={open.title} onClose={() => setOpen(null)}>
          {open.paragraphs.map(paragraphOf)}
        </Sheet>
      )}
    </Page>
  );
}
