import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {useTranslation} from "../../../shared/i18n/useTranslation";

/** Opens and closes the details of the card named `title`. It reaches into the card's padding. */
export default function DetailsToggle({title, open, onChange}) {
  const {t} = useTranslation();
  const label = t(open ? "stats.hideDetails" : "stats.details");
  return (
    <Touchable
      aria-label={`${label}: ${title}`}
      aria-expanded={open}
      onPress={() => onChange(!open)}
      className="-my-2.5 min-w-11 items-end justify-center"
    >
      <Typography variant="label" tone="accent">
        {label}
      </Typography>
    </Touchable>
  );
}
