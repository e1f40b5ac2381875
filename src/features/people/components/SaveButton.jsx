import {useTranslation} from "react-i18next";
import Button from "../../../shared/components/Button";

/** The Save of a full-page form, from `useSubmit`. */
export default function SaveButton({warned, submit}) {
  const {t} = useTranslation();
  return <Button label={t(warned ? "saved.anyway" : "common.save")} onPress={submit} />;
}
