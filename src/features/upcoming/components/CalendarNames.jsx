import UserCheck from "@lucide/icons/icons/user-check";
import {useMemo} from "react";
import {View} from "react-native";
import Icon from "../../../shared/components/Icon";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {giveNameDay} from "../../../shared/stores/eventActions";
import {showToast} from "../../../shared/stores/toastStore";
import {textBasis} from "../../../shared/styles/textBasis";
import {namesakes} from "../lib/namesakes";
import AddByNameButton from "./AddByNameButton";

const MOST_OFFERED = 2;

/**
 * Names from the calendar, which the children put in words, with the ways to keep their day: for a
 * person whom the user already has, or else for a new one.
 */
export default function CalendarNames({entries, records: {people, events}, today, children}) {
  const {t} = useTranslation();
  const offers = useMemo(
    () => namesakes({people, events}, entries, {today, limit: MOST_OFFERED}),
    [people, events, entries, today],
  );

  function give({person, nameDay}) {
    giveNameDay(person.id, nameDay);
    showToast(t("upcoming.nameDayGiven", {name: person.name}));
  }

  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      <View
        style={textBasis(6.25)}
        className={`shrink grow ${offers.length > 0 ? "min-w-full" : ""}`}
      >
        {children}
      </View>
      {offers.length > 0 && (
        <View style={textBasis(7)} className="shrink grow">
          {offers.map((offer) => (
            <Touchable
              key={offer.person.id}
              onPress={() => give(offer)}
              className="flex-row items-center gap-2 py-1"
            >
              <Icon as={UserCheck} tone="accent-ink" size={20} />
              <Typography variant="label" tone="accent" className="flex-1">
                {t("upcoming.giveNameDay", {name: offer.person.name})}
              </Typography>
            </Touchable>
          ))}
        </View>
      )}
      {entries.length > 0 && <AddByNameButton entries={entries} />}
    </View>
  );
}
