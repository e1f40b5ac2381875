import ChevronRight from "@lucide/icons/icons/chevron-right";
import Icon from "../../../shared/components/Icon";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {useFeature} from "../../../shared/hooks/useFeature";
import {useTranslation} from "../../../shared/i18n/useTranslation";

/** The only ad. It is the app's own, so it needs no network. */
export default function ProBanner() {
  const {t} = useTranslation();
  const {locked, openPaywall} = useFeature("noAds");
  if (!locked) return null;
  return (
    <Touchable
      onPress={openPaywall}
      className="flex-row items-center gap-2 bg-accent-soft py-1.5 pl-5 pr-4"
    >
      <Typography variant="label" tone="accent" maxFontSizeMultiplier={1.3} className="flex-1">
        {t("paywall.banner")}
      </Typography>
      <Icon as={ChevronRight} tone="accent-ink" size={18} />
    </Touchable>
  );
}
