import Camera from "@lucide/icons/icons/camera";
import {View} from "react-native";
import Avatar from "../../../shared/components/Avatar";
import Button from "../../../shared/components/Button";
import Field from "../../../shared/components/Field";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {photoSource} from "../../../shared/lib/photos/photoFiles";
import {pickPhoto, sourceOfBase64} from "../../../shared/lib/photos/pickPhoto";
import {showError} from "../../../shared/lib/showError";

const PHOTO_PIXELS = 384;

export default function PhotoField({draft: {name, photoUri, newPhoto}, edit}) {
  const {t} = useTranslation();
  const source = newPhoto ? sourceOfBase64(newPhoto) : photoUri && photoSource(photoUri);
  const choose = () =>
    pickPhoto(PHOTO_PIXELS).then((photo) => photo && edit({newPhoto: photo}), showError);
  return (
    <Field label={t("person.photo")}>
      <View className="flex-row flex-wrap items-center gap-3">
        {source ? <Avatar name={name} source={source} size={56} /> : null}
        <Button
          compact
          kind="outline"
          icon={Camera}
          label={t("person.choosePhoto")}
          onPress={choose}
          className="max-w-full"
        />
        {source ? (
          <Button
            compact
            kind="quiet"
            label={t("person.removePhoto")}
            onPress={() => edit({photoUri: null, newPhoto: null})}
          />
        ) : null}
      </View>
    </Field>
  );
}
