import AsyncStorage from "@react-native-async-storage/async-storage";
import {useNavigation} from "@react-navigation/native";
import Button from "../../../shared/components/Button";
import List from "../../../shared/components/List";
import Page from "../../../shared/components/Page";
import Row from "../../../shared/components/Row";
import Typography from "../../../shared/components/Typography";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {shareFile} from "../../../shared/lib/sharing";
import {showError} from "../../../shared/lib/showError";
import {useRecords, useStorageStatus} from "../../../shared/stores/recordStore";
import {setAsideRows} from "../lib/setAsideRows";

/** Shows what could not be read, leads to the backups, and hands it over whole as a file. */
export default function SetAsideScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {setAside, damagedKeys} = useStorageStatus();
  const people = useRecords((records) => records.people);

  async function saveCopy() {
    const damaged = damagedKeys.length > 0 ? await AsyncStorage.multiGet(damagedKeys) : [];
    const content = JSON.stringify({setAside, damaged}, null, 2);
    await shareFile({name: "set-aside.json", type: "application/json", content});
  }

  return (
    <Page
      title={t("settings.rows.SetAside")}
      scroll={false}
      footer={
        <Button label={t("storage.openBackup")} onPress={() => navigation.navigate("Backup")} />
      }
    >
      <List
        data={setAsideRows({setAside, damagedKeys}, people)}
        ListHeaderComponent={
          <Typography tone="secondary" className="pb-2">
            {t("storage.setAsideHelp")}
          </Typography>
        }
        ListFooterComponent={
          <Button
            kind="outline"
            className="mt-4"
            label={t("storage.saveCopy")}
            onPress={() => saveCopy().catch(showError)}
          />
        }
        renderItem={({item}) => <Row {...item} />}
      />
    </Page>
  );
}
