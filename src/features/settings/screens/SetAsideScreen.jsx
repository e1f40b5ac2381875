import AsyncStorage from "@react-native-async-storage/async-storage";
import {useTranslation} from "react-i18next";
import Button from "../../../shared/components/Button";
import List from "../../../shared/components/List";
import Page from "../../../shared/components/Page";
import Row from "../../../shared/components/Row";
import Typography from "../../../shared/components/Typography";
import {shareFile} from "../../../shared/lib/sharing";
import {showError} from "../../../shared/lib/showError";
import {useStorageStatus} from "../../../shared/stores/recordStore";

const PREVIEW_LENGTH = 200;

/** Shows what could not be read, and hands it over whole as a file. */
export default function SetAsideScreen() {
  const {t} = useTranslation();
  const {setAside, damagedKeys} = useStorageStatus();
  const rows = [
    ...setAside.map(({collection, field, value}) => ({
      label: `${collection}: ${field}`,
      detail: `${JSON.stringify(value)}`.slice(0, PREVIEW_LENGTH),
    })),
    ...damagedKeys.map((key) => ({label: t("storage.damagedPart"), detail: key})),
  ];

  async function saveCopy() {
    const damaged = damagedKeys.length > 0 ? await AsyncStorage.multiGet(damagedKeys) : [];
    const content = JSON.stringify({setAside, damaged}, null, 2);
    await shareFile({name: "set-aside.json", type: "application/json", content});
  }

  return (
    <Page
      title={t("settings.rows.SetAside")}
      scroll={false}
      footer={<Button label={t("storage.saveCopy")} onPress={() => saveCopy().catch(showError)} />}
    >
      <List
        data={rows}
        ListHeaderComponent={<Typography tone="secondary">{t("storage.setAsideHelp")}</Typography>}
        renderItem={({item}) => <Row {...item} />}
      />
    </Page>
  );
}
