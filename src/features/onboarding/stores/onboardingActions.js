import {CELEBRATION_TYPES} from "../../../shared/domain/eventTypes";
import {showError} from "../../../shared/lib/showError";
import {useDevice} from "../../../shared/stores/deviceStore";
import {changeRecords, changeSettings, withRecord} from "../../../shared/stores/recordStore";

export const setCelebrationRule = (rule) =>
  changeRecords(({reminderRules}) => ({
    reminderRules: [...CELEBRATION_TYPES].reduce(
      (rules, eventType) => withRecord(rules, "reminderRules", {...rule, eventType}),
      reminderRules,
    ),
  }));

export function finishOnboarding() {
  // Stores the preselected language and country even when the user changed neither.
  changeSettings({});
  return useDevice.update({onboarded: true}).catch(showError);
}
