import AsyncStorage from "@react-native-async-storage/async-storage";
import {create} from "zustand";
import {useClock} from "../../shared/lib/clock";
import {reportError} from "../../shared/lib/crashReports";
import {currentTier, useDevice} from "../../shared/stores/deviceStore";
import {useRecords} from "../../shared/stores/recordStore";
import {notifier} from "../adapters/notifier";
import {createReminderEngine} from "../lib/engine";

/** The outcome of the latest pass. `status` is null until the phone has answered. */
export const useReminders = create(() => ({
  status: null,
  notifications: [],
  coverEndsAt: null,
  failed: 0,
  heldBack: [],
}));

export const {replan, forgetHeldBack} = createReminderEngine({
  notifier,
  storage: AsyncStorage,
  readState: () => ({
    records: useRecords.getState(),
    tier: currentTier(),
    zone: useClock.getState().zone,
    lastOpenedAt: useDevice.getState().lastOpenedAt,
  }),
  onResult: useReminders.setState,
  onError: (error) => reportError(error),
});
