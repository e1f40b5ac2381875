import BlankSlate from "../../../shared/components/BlankSlate";
import Button from "../../../shared/components/Button";
import {useTranslation} from "../../../shared/i18n/useTranslation";

export default function NoGifts({title, onAdd}) {
  const {t} = useTranslation();
  return (
    <BlankSlate title={title}>
      {onAdd && <Button label={t("gifts.add")} onPress={onAdd} />}
    </BlankSlate>
  );
}
