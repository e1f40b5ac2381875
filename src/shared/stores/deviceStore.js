import * as z from "zod/mini";
import {entitlementSchema} from "../domain/schemas";
import {FREE_ENTITLEMENT} from "../domain/tiers";
import {reportError} from "../lib/crashReports";
import {createSavedStore} from "../lib/storage/savedStore";

/** What belongs to this phone, and so is never exported or restored. */
export const useDevice = createSavedStore(
  "device",
  z.object({
    onboarded: z._default(z.boolean(), false),
    permissionAsked: z._default(z.boolean(), false),
    exactAlarmAsked: z._default(z.boolean(), false),
    lastOpenedAt: z.optional(z.number()),
    seenUnreadable: z._default(z.number(), 0),
    entitlement: z._default(entitlementSchema, FREE_ENTITLEMENT),
    // The calendar last used in a form, and the app's country at that time.
    nameDayCalendar: z.optional(z.object({country: z.nullable(z.string()), home: z.string()})),
    // The records were recovered, perhaps in a run with no screen, and these have yet to hear of it.
    recoveryToShow: z._default(z.boolean(), false),
    recoveryToSync: z._default(z.boolean(), false),
  }),
  {spareFile: true},
);

export const noteRecovery = () =>
  useDevice
    .update({recoveryToShow: true, recoveryToSync: true, seenUnreadable: 0})
    .catch(reportError);

// The tier changes only when the store says so. `expiresAt` is not held against the clock, because
// a renewal may have happened while the phone was offline.
export const useTier = () => useDevice((device) => device.entitlement.tier);

export const currentTier = () => useDevice.getState().entitlement.tier;
