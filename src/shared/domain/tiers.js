// The one place that says what Free and Pro allow.
import {TRAITS} from "./eventTypes";

export const FREE_PEOPLE = 25;
export const FREE_NOTABLE_DAYS = 3;
export const FREE_ENTITLEMENT = {tier: "free", lifetime: false};

export const PRO_FEATURES = [
  "unlimited",
  "allTypes",
  "gifts",
  "christmas",
  "messaging",
  "wishes",
  "cards",
  "fullStats",
  "groups",
  "allNotableDays",
  "transfer",
  "backup",
  "noAds",
];

export const allows = (tier, feature) => tier === "pro" || !PRO_FEATURES.includes(feature);

export const allowsType = (tier, type) => tier === "pro" || TRAITS[type].free;

export const peopleLimit = (tier) => (allows(tier, "unlimited") ? Infinity : FREE_PEOPLE);

export const notableDayLimit = (tier) =>
  allows(tier, "allNotableDays") ? Infinity : FREE_NOTABLE_DAYS;

/** A paused event stays visible, but sends no reminder until Pro is back. */
export function isPaused(event, tier) {
  if (event.type === "notable") return event.rank >= notableDayLimit(tier);
  return !allowsType(tier, event.type);
}
