import {NAME_DAY_COUNTRIES} from "../../../shared/domain/constants";
import {reportError} from "../../../shared/lib/crashReports";
import {useDevice} from "../../../shared/stores/deviceStore";
import {useSetting} from "../../../shared/stores/recordStore";

/**
 * `[country, choose]`: the calendar that names are looked up in, or null for none. It is the one
 * last chosen, until the app's own country changes.
 */
export function useNameDayCalendar() {
  const home = useSetting("country");
  const last = useDevice((device) => device.nameDayCalendar);
  const country = last?.home === home ? last.country : home;
  const choose = (chosen) =>
    useDevice.update({nameDayCalendar: {country: chosen, home}}).catch(reportError);
  return [NAME_DAY_COUNTRIES.includes(country) ? country : null, choose];
}
