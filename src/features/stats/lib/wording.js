import {formatNumber} from "../../../shared/i18n/format";

/** A type that has an event never reads as 0%. */
export const sharePhrase = (share) =>
  `${share === 0 ? "<" : ""}${formatNumber(Math.max(share, 1) / 100, {style: "percent"})}`;
