import Button from "../../../shared/components/Button";
import {useTranslation} from "../../../shared/i18n/useTranslation";

/** The Save of a full-page form, from `useSubmit`. */
export default function SaveButton({warned, submit}) {
  const {t} = useTranslation();
  return <Button label={t(warned ? "saved.anyway" : "common.save")} onPress={submit} />;
}
