import Share from "@lucide/icons/icons/share-2";
import {useNavigation} from "@react-navigation/native";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import ChipGroup from "../../../shared/components/ChipGroup";
import Field from "../../../shared/components/Field";
import List from "../../../shared/components/List";
import Page from "../../../shared/components/Page";
import TextField from "../../../shared/components/TextField";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {MAX_LENGTH} from "../../../shared/domain/constants";
import {useFeature} from "../../../shared/hooks/useFeature";
import {kindOf} from "../../../shared/i18n/phrases";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useWishEditor} from "../hooks/useWishEditor";

export default function WishComposer({person}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {guard} = useFeature("wishes");
  const editor = useWishEditor(person);

  const form = (
    <View className="gap-5 pb-2 pt-1">
      {editor.occasions.length > 1 && (
        <Field label={t("wishes.occasion")}>
          <ChipGroup
            label={t("wishes.occasion")}
            options={editor.occasions.map(({event}) => ({value: event.id, label: kindOf(event)}))}
            value={editor.eventId}
            onChange={(eventId) => editor.choose({eventId})}
          />
        </Field>
      )}
      <TextField
        multiline
        rows={5}
        label={t("wishes.message")}
        maxLength={MAX_LENGTH.text}
        value={editor.text}
        onChangeText={editor.setText}
      />
      {editor.templates.length > 0 && <Field label={t("settings.rows.Templates")} />}
    </View>
  );
  const renderTemplate = ({item: {id, text}}) => {
    const checked = id === editor.templateId;
    const look = checked ? "border-accent bg-accent-soft" : "border-line bg-card";
    return (
      <Touchable
        role="radio"
        aria-checked={checked}
        onPress={() => editor.choose({templateId: id})}
        className={`mb-2 justify-center rounded-card border px-4 py-3 ${look}`}
      >
        <Typography variant="detail">{text}</Typography>
      </Touchable>
    );
  };
  const share = (
    <Button
      icon={Share}
      label={t("wishes.share")}
      disabled={!editor.canShare}
      onPress={guard(editor.share)}
    />
  );
  return (
    <Page title={t("person.writeWishes")} scroll={false} footer={share}>
      <List
        data={editor.templates}
        keyExtractor={({id}) => id}
        renderItem={renderTemplate}
        ListHeaderComponent={form}
        ListFooterComponent={
          <Button
            compact
            kind="quiet"
            label={t("wishes.manage")}
            onPress={() => navigation.navigate("Templates")}
          />
        }
      />
    </Page>
  );
}
