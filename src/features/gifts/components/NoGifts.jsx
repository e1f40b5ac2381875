import {useTranslation} from "react-i18next";
import BlankSlate from "../../../shared/components/BlankSlate";
import Button from "../../../shared/components/Button";

export default function NoGifts({title, onAdd}) {
  const {t} = useTranslation();
  return (
    <BlankSlate title={title}>
      {onAdd && <Button label={t("gifts.add")} onPress={onAdd} />}
    </BlankSlate>
  );
}
