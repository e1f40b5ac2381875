import CircleAlert from "@lucide/icons/icons/circle-exclamation-point";
import User from "@lucide/icons/icons/user";
import {View} from "react-native";
import Icon from "../../../shared/components/Icon";
import Row from "../../../shared/components/Row";
import TypeBadge from "../../../shared/components/TypeBadge";
import {formatDate} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {faultText, placeText} from "../lib/importer";

/** A row as it was understood. Its months are spelled out, so a wrong date order shows. */
export default function OutcomeRow({entry: {place, person, events, fault}}) {
  const {t} = useTranslation();
  const name = person?.fields.name;
  const badge = (icon, tone) => (
    <View className="h-10 w-10 items-center justify-center">
      <Icon as={icon} tone={tone} size={22} />
    </View>
  );
  if (fault) {
    const label = [placeText(place), name].filter(Boolean).join(" · ");
    return <Row leading={badge(CircleAlert, "danger")} label={label} detail={faultText(fault)} />;
  }
  const first = events[0]?.fields;
  const lines = events.map(
    ({fields}) => `${(name && fields.title) || t(`types.${fields.type}`)} · ${formatDate(fields)}`,
  );
  return (
    <Row
      leading={first ? <TypeBadge type={first.type} /> : badge(User, "secondary")}
      label={name ?? (first.title || t(`types.${first.type}`))}
      detail={lines.join("\n")}
    />
  );
}
