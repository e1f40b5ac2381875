import {View} from "react-native";
import Avatar from "../../../shared/components/Avatar";
import Pill from "../../../shared/components/Pill";
import Typography from "../../../shared/components/Typography";
import {byId} from "../../../shared/domain/lookups";
import {completedYears} from "../../../shared/domain/occurrences";
import {formatDate} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useToday} from "../../../shared/lib/clock";
import {photoSource} from "../../../shared/lib/photos/photoFiles";
import {useRecords} from "../../../shared/stores/recordStore";
import {textBasis} from "../../../shared/styles/textBasis";
import FullName from "./FullName";

export default function PersonSummary({person, birthday}) {
  const {t} = useTranslation();
  const today = useToday();
  const group = useRecords(({groups}) => byId(groups).get(person.groupId));
  const age = birthday && !person.deceased ? completedYears(birthday, today) : null;
  const facts = [
    person.deceased && t("person.inMemory"),
    age !== null && t("person.age", {count: age}),
    birthday?.year && formatDate(birthday),
  ];
  const lines = [person.nickname, facts.filter(Boolean).join(" · "), person.phone].filter(Boolean);
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
      <Avatar
        name={person.name}
        source={person.photoUri && photoSource(person.photoUri)}
        size={72}
      />
      <View className="shrink grow gap-1" style={textBasis(11)}>
        <FullName name={person.name} />
        {lines.map((line, index) => (
          <Typography key={index} tone="secondary">
            {line}
          </Typography>
        ))}
        <View className="flex-row flex-wrap gap-2">
          {group && <Pill small kind="ink" label={group.name} />}
          {person.labels.map((label, index) => (
            <Pill key={index} small label={label} />
          ))}
        </View>
      </View>
    </View>
  );
}
