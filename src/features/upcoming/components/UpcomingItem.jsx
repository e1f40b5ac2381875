import {useTranslation} from "react-i18next";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import OccurrenceRow from "../../../shared/components/OccurrenceRow";
import PersonRow from "../../../shared/components/PersonRow";
import Pill from "../../../shared/components/Pill";

const PILL_KINDS = {today: "accent", week: "ink", missed: "soft"};

/** The Christmas reminder is switched off on its own screen, so it cannot be selected here. */
export const isSelectable = ({event}) => Boolean(event) && event.type !== "christmas";

export default function UpcomingItem({item, selection, onShowMissed}) {
  const {t} = useTranslation();
  if (item.section) {
    return (
      <View className="pb-1 pt-4">
        <Pill
          role="heading"
          kind={PILL_KINDS[item.section]}
          label={t(`upcoming.sections.${item.section}`)}
        />
      </View>
    );
  }
  if (item.more) {
    return (
      <Button
        compact
        kind="quiet"
        label={t("common.showMore", {number: item.more})}
        onPress={onShowMissed}
      />
    );
  }
  if (item.person) return <PersonRow person={item.person} />;
  if (!isSelectable(item)) return <OccurrenceRow occurrence={item} />;
  return (
    <OccurrenceRow
      occurrence={item}
      selected={selection.chosen?.has(item.event.id)}
      onPress={selection.active ? selection.toggle : undefined}
      onLongPress={selection.toggle}
    />
  );
}
