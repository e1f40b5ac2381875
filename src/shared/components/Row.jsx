import ChevronRight from "@lucide/icons/icons/chevron-right";
import {View} from "react-native";
import {useTranslation} from "../i18n/useTranslation";
import Icon from "./Icon";
import Pill from "./Pill";
import RowText from "./RowText";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** A settings row: a label, then a value or a "Pro" tag, and a chevron when it leads somewhere. */
export default function Row({
  icon,
  leading,
  label,
  detail,
  value,
  locked,
  tone,
  onPress,
  ...props
}) {
  const {t} = useTranslation();
  const Box = onPress ? Touchable : View;
  return (
    <Box onPress={onPress} className="min-h-12 flex-row items-center gap-3 py-2" {...props}>
      {leading ?? (icon && <Icon as={icon} tone={tone ?? "secondary"} size={22} />)}
      <RowText label={label} detail={detail} tone={tone} />
      {value ? (
        <Typography variant="detail" tone="secondary" className="max-w-[45%] text-right">
          {value}
        </Typography>
      ) : null}
      {locked && (
        <View>
          <Pill small kind="soft" label={t("common.pro")} />
        </View>
      )}
      {onPress && <Icon as={ChevronRight} tone="muted" size={18} />}
    </Box>
  );
}
