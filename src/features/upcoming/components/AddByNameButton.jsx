import Plus from "@lucide/icons/icons/plus";
import {useState} from "react";
import {View} from "react-native";
import Chip from "../../../shared/components/Chip";
import Icon from "../../../shared/components/Icon";
import RowAction from "../../../shared/components/RowAction";
import Sheet from "../../../shared/components/Sheet";
import ShowMore from "../../../shared/components/ShowMore";
import {nameDayOf} from "../../../shared/domain/nameDayCalendars";
import {useAddPerson} from "../../../shared/hooks/useAddPerson";
import {namesPhrase} from "../../../shared/i18n/namesPhrase";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {currentDay} from "../../../shared/lib/clock";

/** Starts a new person with one of the calendar's `entries` as their name and name day. */
export default function AddByNameButton({entries}) {
  const {t} = useTranslation();
  const addPerson = useAddPerson();
  const [choosing, setChoosing] = useState(false);

  function add(entry) {
    const {month, day, nameDayKey} = nameDayOf(entry, currentDay());
    setChoosing(false);
    addPerson({name: entry.name, nameDay: {month, day, nameDayKey}});
  }

  return (
    <>
      <RowAction
        compact
        label={t("person.add")}
        aria-label={`${t("person.add")}: ${namesPhrase(entries)}`}
        onPress={() => (entries.length === 1 ? add(entries[0]) : setChoosing(true))}
      >
        <Icon as={Plus} tone="accent-ink" />
      </RowAction>
      {choosing && (
        <Sheet title={t("nameDays.chooseName")} onClose={() => setChoosing(false)}>
          <ShowMore items={entries}>
            {(shown) => (
              <View className="flex-row flex-wrap gap-x-2">
                {shown.map((entry) => (
                  <Chip
                    key={entry.name}
                    role="button"
                    label={entry.name}
                    onPress={() => add(entry)}
                  />
                ))}
              </View>
            )}
          </ShowMore>
        </Sheet>
      )}
    </>
  );
}
