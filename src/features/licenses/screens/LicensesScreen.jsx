import {useState} from "react";
import licenses from "../../../shared/assets/data/package-licenses.json";
import List from "../../../shared/components/List";
import Page from "../../../shared/components/Page";
import Row from "../../../shared/components/Row";
import Sheet from "../../../shared/components/Sheet";
import Typography from "../../../shared/components/Typography";
import {useTranslation} from "../../../shared/i18n/useTranslation";

const PACKAGES = licenses
  .flatMap(({packages, paragraphs}) => packages.map((name) => ({name, paragraphs})))
  .sort((a, b) => (a.name < b.name ? -1 : 1));

/** The npm packages in the app. A tap shows one's licence. */
export default function LicensesScreen() {
  const {t} = useTranslation();
  const [open, setOpen] = useState(null);
  return (
    <Page title={t("licenses.title")} scroll={false}>
      <List
        data={PACKAGES}
        renderItem={({item}) => <Row label={item.name} onPress={() => setOpen(item)} />}
      />
      {open && (
        <Sheet title={open.name} onClose={() => setOpen(null)}>
          {open.paragraphs.map((text, at) => (
            <Typography key={at} variant="detail" tone="secondary">
              {text}
            </Typography>
          ))}
        </Sheet>
      )}
    </Page>
  );
}
