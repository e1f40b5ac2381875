import Copy from "@lucide/icons/icons/copy";
import MessageCircle from "@lucide/icons/icons/message-circle";
import MessageSquare from "@lucide/icons/icons/message-square-text";
import Phone from "@lucide/icons/icons/phone";
import {setStringAsync} from "expo-clipboard";
import {View} from "react-native";
import Field from "../../../shared/components/Field";
import Icon from "../../../shared/components/Icon";
import Pill from "../../../shared/components/Pill";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {useFeature} from "../../../shared/hooks/useFeature";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {dial} from "../../../shared/lib/dial";
import {showError} from "../../../shared/lib/showError";
import {UserError} from "../../../shared/lib/userError";
import {useSetting} from "../../../shared/stores/recordStore";
import {showToast} from "../../../shared/stores/toastStore";
import {textBasis} from "../../../shared/styles/textBasis";
import {openSms, openWhatsApp} from "../lib/messaging";

// It sits in a corner beside the icon, so it cannot grow with the text size.
const CORNER_TAG = {fontSize: 12, lineHeight: 16};

function ActionTile({icon, label, locked, ...props}) {
  const {t} = useTranslation();
  return (
    <Touchable
      className="flex-1 items-center gap-1 rounded-card border border-line bg-card px-1 py-3"
      {...props}
    >
      <Icon as={icon} tone="accent-ink" />
      <Typography variant="caption" className="max-w-full text-center">
        {label}
      </Typography>
      {locked && (
        <View className="absolute -top-2.5 right-1">
          <Pill
            small
            kind="soft"
            label={t("common.pro")}
            allowFontScaling={false}
            style={CORNER_TAG}
          />
        </View>
      )}
    </Touchable>
  );
}

const showRefusal = (error) =>
  showError(error instanceof UserError ? error : new UserError("contact.noApp"));

export default function ContactActions({person: {phone}}) {
  const {t} = useTranslation();
  const country = useSetting("country");
  const {locked, guard} = useFeature("messaging");
  const disabled = !/\d/.test(phone ?? "");
  const opening = (open) => () => open(phone, country).catch(showRefusal);
  const copy = () => setStringAsync(phone).then(() => showToast(t("contact.copied")), showError);
  const tiles = [
    {icon: Phone, label: t("contact.call"), onPress: opening(dial)},
    {icon: MessageSquare, label: t("contact.sms"), locked, onPress: guard(opening(openSms))},
    {icon: MessageCircle, label: "WhatsApp", locked, onPress: guard(opening(openWhatsApp))},
    {icon: Copy, label: t("contact.copy"), onPress: copy},
  ];
  return (
    <Field hint={disabled && t("contact.noPhone")}>
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        {/* In pairs, so that the tiles are equally wide on one line or on two. */}
        {[tiles.slice(0, 2), tiles.slice(2)].map((pair) => (
          <View key={pair[0].label} className="shrink grow flex-row gap-2" style={textBasis(10)}>
            {pair.map((tile) => (
              <ActionTile key={tile.label} disabled={disabled} {...tile} />
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}
