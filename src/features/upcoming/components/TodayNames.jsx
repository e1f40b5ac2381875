import Plus from "lucide-react-native/icons/plus";
import {useMemo, useState} from "react";
import {useTranslation} from "react-i18next";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import Chip from "../../../shared/components/Chip";
import Sheet from "../../../shared/components/Sheet";
import ShowMore from "../../../shared/components/ShowMore";
import Typography from "../../../shared/components/Typography";
import {nameDayOf, namesOn} from "../../../shared/domain/nameDayCalendars";
import {useAddPerson} from "../../../shared/hooks/useAddPerson";
import {namesPhrase} from "../../../shared/i18n/namesPhrase";
import {useToday} from "../../../shared/lib/clock";

/** Today's names in the calendar, tracked or not, and the way to add someone who has one. */
export default function TodayNames({country}) {
  const {t} = useTranslation();
  const today = useToday();
  const addPerson = useAddPerson();
  const [choosing, setChoosing] = useState(false);
  const entries = useMemo(() => namesOn(country, today), [country, today]);
  const names = namesPhrase(entries);

  function add(entry) {
    const {month, day, nameDayKey} = nameDayOf(entry, today);
    setChoosing(false);
    addPerson({name: entry.name, nameDay: {month, day, nameDayKey}});
  }

  return (
    <View>
      <Typography variant="caption" tone="caption" role="heading">
        {t("nameDays.today")}
      </Typography>
      {entries.length === 0 ? (
        <Typography variant="label" tone="secondary">
          {t("nameDays.noneToday")}
        </Typography>
      ) : (
        <>
          <Typography variant="heading">{names}</Typography>
          <View className="-mx-3 -mb-3 items-start">
            <Button
              compact
              kind="quiet"
              icon={Plus}
              label={t("person.add")}
              aria-label={`${t("person.add")}: ${names}`}
              onPress={() => (entries.length === 1 ? add(entries[0]) : setChoosing(true))}
              className="max-w-full"
            />
          </View>
        </>
      )}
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
    </View>
  );
}
