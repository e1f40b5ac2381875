import {useScrollToTop} from "@react-navigation/native";
import {memo, useEffect, useMemo, useRef, useState} from "react";
import {View} from "react-native";
import Obstacles from "../../../notifications/components/Obstacles";
import BlankSlate from "../../../shared/components/BlankSlate";
import RowList from "../../../shared/components/RowList";
import SelectionBar from "../../../shared/components/SelectionBar";
import {useOpenEvent} from "../../../shared/hooks/useOpenEvent";
import {useSelection} from "../../../shared/hooks/useSelection";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useClock} from "../../../shared/lib/clock";
import {confirmRemoval} from "../../../shared/stores/removalActions";
import {hasNoOne, isSelectable, upcomingItems} from "../lib/upcomingItems";
import ProBanner from "./ProBanner";
import StorageNotice from "./StorageNotice";
import UpcomingItem from "./UpcomingItem";

const kindOfItem = ({kind}) => kind ?? "row";
const removeEvents = (eventIds) => confirmRemoval({eventIds, dropEmptied: true});

function peopleOfEvents(events, eventIds) {
  const personIds = events.filter(({id}) => eventIds.has(id)).map(({personId}) => personId);
  return [...new Set(personIds.filter(Boolean))];
}

const NOTICES = (
  <View className="gap-2">
    <StorageNotice />
    <Obstacles />
    {/* Leaves a gap under the last notice, and none when there is no notice. */}
    <View />
  </View>
);

/** The list and the bar under it. */
export default memo(function UpcomingList({records, today, tier, query, groupId, type}) {
  const {t} = useTranslation();
  const zone = useClock((clock) => clock.zone);
  const openEvent = useOpenEvent();
  const selection = useSelection();
  const [unfolded, setUnfolded] = useState([]);
  const list = useRef(null);
  const {chosen, toggle} = selection;
  const narrowed = Boolean(query || groupId || type);
  const isEmpty = hasNoOne(records, today);

  const items = useMemo(() => {
    const filter = narrowed ? {query, groupId, type} : null;
    return upcomingItems(records, {today, zone, filter, unfolded});
  }, [records, today, zone, narrowed, query, groupId, type, unfolded]);
  const renderItem = useMemo(() => {
    const unfold = (name) => setUnfolded((names) => [...names, name]);
    const screen = {t, records, today, tier, isEmpty, chosen, toggle, openEvent, unfold};
    return function drawItem({item}) {
      return <UpcomingItem item={item} screen={screen} />;
    };
  }, [t, records, today, tier, isEmpty, chosen, toggle, openEvent]);

  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, groupId, type]);

  const isBlank = narrowed ? items.length === 0 : !isEmpty && !items.some(({event}) => event);
  const blank = (
    <BlankSlate mascot={narrowed} title={t(narrowed ? "search.nothing" : "upcoming.noDates")} />
  );
  return (
    <>
      <RowList
        ref={list}
        data={items}
        getItemType={kindOfItem}
        renderItem={renderItem}
        ListHeaderComponent={narrowed ? null : NOTICES}
        ListFooterComponent={isBlank ? blank : null}
      />
      {selection.active ? (
        <SelectionBar
          selection={selection}
          allIds={items.filter(isSelectable).map(({event}) => event.id)}
          personIds={peopleOfEvents(records.events, chosen)}
          onDelete={removeEvents}
        />
      ) : (
        <ProBanner />
      )}
    </>
  );
});
