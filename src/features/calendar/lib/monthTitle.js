import {capitalize} from "../../../shared/domain/text";
import {formatMonth} from "../../../shared/i18n/format";

/** Most of the app's languages write a month in lower case, but a heading takes a capital. */
export const monthTitle = (month, style) => capitalize(formatMonth(month, style));
