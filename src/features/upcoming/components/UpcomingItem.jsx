import {memo} from "react";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import ListHeading from "../../../shared/components/ListHeading";
import {occurrenceProps} from "../../../shared/components/occurrenceProps";
import PersonRow from "../../../shared/components/PersonRow";
import PlainOccurrenceRow from "../../../shared/components/PlainOccurrenceRow";
import Typography from "../../../shared/components/Typography";
import {capitalize} from "../../../shared/domain/text";
import {formatDay, formatMonth} from "../../../shared/i18n/format";
import {isSelectable} from "../lib/upcomingItems";
import MascotCorner from "./MascotCorner";
import NameDayAnswer from "./NameDayAnswer";
import TodayCard from "./TodayCard";

const PILL_KINDS = {today: "accent", week: "ink", missed: "soft"};

function rowProps(item, {t, records, today, tier, chosen, toggle, openEvent}) {
  const selectable = isSelectable(item);
  return {
    t,
    ...occurrenceProps(item, {people: records.people, today, tier}),
    selected: selectable ? chosen?.has(item.event.id) : undefined,
    onPress: selectable && chosen ? toggle : openEvent,
    onLongPress: selectable ? toggle : undefined,
  };
}

/** One item of `upcomingItems`. `screen` holds what the screen has looked up for all of them. */
export default memo(function UpcomingItem({item, screen}) {
  const {t, records, today} = screen;
  switch (item.kind) {
    case "section":
      return (
        <ListHeading
          kind={item.quiet ? "plain" : PILL_KINDS[item.name]}
          label={t(`upcoming.sections.${item.name}`)}
        />
      );
    case "month":
      return (
        <ListHeading
          label={capitalize(
            item.withYear ? formatDay(item.epochDay, "monthYear") : formatMonth(item.month),
          )}
        />
      );
    case "more":
      return (
        <Button
          compact
          kind="quiet"
          label={t("common.showMore", {number: item.hidden})}
          onPress={() => screen.unfold(item.name)}
        />
      );
    case "guesses":
      return (
        <Typography variant="label" tone="secondary" role="heading" className="pt-3">
          {t("search.guesses")}
        </Typography>
      );
    case "corner":
      return (
        <MascotCorner
          records={records}
          today={today}
          quiet={item.quiet}
          isEmpty={screen.isEmpty}
          isFirst={item.isFirst}
        />
      );
    case "nameDay":
      return <NameDayAnswer nameDay={item.nameDay} records={records} today={today} />;
    case "person":
      return <PersonRow person={item.person} />;
    case "card":
      return <TodayCard {...rowProps(item, screen)} />;
    case "smallCard":
      return (
        <View className="mt-1 rounded-card bg-accent-soft py-1 pl-3 pr-2">
          <PlainOccurrenceRow withCall {...rowProps(item, screen)} />
        </View>
      );
    default:
      return <PlainOccurrenceRow withCall={item.kind === "missed"} {...rowProps(item, screen)} />;
  }
});
