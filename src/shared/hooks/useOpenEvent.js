import {useNavigation} from "@react-navigation/native";
import {useCallback} from "react";
import {byId} from "../domain/lookups";
import {useRecords} from "../stores/recordStore";

/** The screen behind an event, as the arguments of `navigate`. */
export function routeOfEvent(event) {
  if (event.type === "notable") return ["NotableDays"];
  if (event.type === "christmas") return ["Christmas", {year: event.season}];
  const hasPerson = byId(useRecords.getState().people).has(event.personId);
  return hasPerson ? ["Person", {personId: event.personId}] : ["Event", {eventId: event.id}];
}

export function useOpenEvent() {
  const navigation = useNavigation();
  return useCallback((event) => navigation.navigate(...routeOfEvent(event)), [navigation]);
}
