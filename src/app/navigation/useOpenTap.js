import {StackActions} from "@react-navigation/native";
import {useEffect} from "react";
import {useTap} from "../../notifications/stores/tapStore";
import {byId} from "../../shared/domain/lookups";
import {activeEvents} from "../../shared/domain/occurrences";
import {routeOfEvent} from "../../shared/hooks/useOpenEvent";
import {personOf} from "../../shared/i18n/phrases";
import {dial} from "../../shared/lib/dial";
import {showError} from "../../shared/lib/showError";
import {useRecords} from "../../shared/stores/recordStore";

/** Opens what a tapped notification is about, as soon as there is a navigator. */
export function useOpenTap(navigation, ready) {
  const tap = useTap((state) => state.tap);
  useEffect(() => {
    if (!tap || !ready) return;
    useTap.setState({tap: null});
    const records = useRecords.getState();
    const {eventId, days} = tap.data;
    const event = byId(activeEvents(records)).get(eventId);
    // Pushed, so that a form left open underneath keeps its own record and text.
    const open = (...route) => navigation.dispatch(StackActions.push(...route));
    if (event) open(...routeOfEvent(event));
    else if (days) open("Days", {days: days.split(",").map(Number)});
    const phone = event && personOf(event, records.people)?.phone;
    if (tap.action === "call" && phone) dial(phone).catch(showError);
  }, [tap, ready, navigation]);
}
