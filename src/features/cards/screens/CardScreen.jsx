import Camera from "@lucide/icons/icons/camera";
import Share from "@lucide/icons/icons/share-2";
import X from "@lucide/icons/icons/x";
import {useRef, useState} from "react";
import {Keyboard, useWindowDimensions, View} from "react-native";
import Button from "../../../shared/components/Button";
import IconButton from "../../../shared/components/IconButton";
import Page from "../../../shared/components/Page";
import TextField from "../../../shared/components/TextField";
import {greetingNameOf} from "../../../shared/domain/greetingName";
import {byId} from "../../../shared/domain/lookups";
import {useDiscardGuard} from "../../../shared/hooks/useDiscardGuard";
import {useDraft} from "../../../shared/hooks/useDraft";
import {useFeature} from "../../../shared/hooks/useFeature";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {pickPicture} from "../../../shared/lib/photos/pickPhoto";
import {showError} from "../../../shared/lib/showError";
import {useRecords} from "../../../shared/stores/recordStore";
import DesignPicker from "../components/DesignPicker";
import GreetingCard from "../components/GreetingCard";
import {MAX_CARD_TEXT, tidyText} from "../lib/cardText";
import {captureView} from "../lib/captureView";
import {shareCard} from "../lib/shareCard";

const PHOTO_PIXELS = 1280;
const WIDEST_PREVIEW = 360;

export default function CardScreen({route}) {
  const {t} = useTranslation();
  const {locked, openPaywall} = useFeature("cards");
  const person = useRecords(({people}) => byId(people).get(route.params.personId));
  const name = useRecords((records) => (person ? greetingNameOf(person, records) : ""));
  const {draft, edit, bind, changed} = useDraft(() => ({
    text: t("cards.greeting", {name}).trim(),
    photo: null,
  }));
  const [design, setDesign] = useState("balloons");
  const [capturing, setCapturing] = useState(false);
  const [sharedDraft, setSharedDraft] = useState(null);
  const card = useRef(null);
  // A multiple of four, so that the card is a whole number of points high.
  const width = Math.min(WIDEST_PREVIEW, Math.floor((useWindowDimensions().width - 40) / 4) * 4);
  useDiscardGuard(changed && draft !== sharedDraft);

  const choosePhoto = () =>
    pickPicture(PHOTO_PIXELS).then((photo) => photo && edit({photo}), showError);

  async function share() {
    Keyboard.dismiss();
    setCapturing(true);
    // The button does not wait for the sheet: on Android, some apps never report back.
    const picture = await captureView(card.current).finally(() => setCapturing(false));
    if ((await shareCard(picture)) === "shared") setSharedDraft(draft);
  }

  return (
    <Page
      title={t("person.createCard")}
      footer={
        <Button
          icon={Share}
          label={t("cards.share")}
          disabled={capturing}
          onPress={locked ? openPaywall : () => share().catch(showError)}
        />
      }
    >
      <View className="self-center overflow-hidden rounded-card">
        <GreetingCard
          ref={card}
          design={design}
          width={width}
          text={tidyText(draft.text)}
          photo={draft.photo}
        />
      </View>
      <View className="flex-row items-center gap-2">
        <Button
          compact
          kind="outline"
          icon={Camera}
          label={t("person.choosePhoto")}
          onPress={choosePhoto}
          className="flex-1"
        />
        {draft.photo && (
          <IconButton
            icon={X}
            label={t("person.removePhoto")}
            onPress={() => edit({photo: null})}
          />
        )}
      </View>
      <DesignPicker value={design} onChange={setDesign} />
      <TextField
        multiline
        label={t("cards.text")}
        hint={t("cards.length", {used: draft.text.length, limit: MAX_CARD_TEXT})}
        maxLength={MAX_CARD_TEXT}
        {...bind("text")}
      />
    </Page>
  );
}
