import * as z from "zod/mini";
import {COUNTRIES, LEAD_DAYS, LOCALES, MAX_LABELS, MAX_LENGTH, THEMES} from "./constants";
import {EVENT_TYPES, RULE_TYPES} from "./eventTypes";
import {isRealDate} from "./days";

const optional = z.nullish;
const withDefault = (schema, value) =>
  z.pipe(
    z.nullish(schema),
    z.transform((given) => given ?? value),
  );
const text = (limit) => z.string().check(z.maxLength(limit));
const filled = (limit) => text(limit).check(z.regex(/\S/));
const whole = (low, high) => z.int().check(z.gte(low), z.lte(high));
// The length comes first, so that an endless list is refused without a look at its items.
const list = (item, limit) => z.pipe(z.array(z.unknown()).check(z.maxLength(limit)), z.array(item));

const id = z.string().check(z.minLength(1), z.maxLength(100));
const year = whole(1000, 9999);
const date = z.iso.date();
const instant = z.iso.datetime({offset: true});
const amount = z.number().check(z.gte(0), z.lte(1e12));

const timeOfDay = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

const leadFields = {
  enabled: withDefault(z.boolean(), true),
  leadDays: z.pipe(
    list(z.literal(LEAD_DAYS), 100),
    z.transform((chosen) => LEAD_DAYS.filter((lead) => chosen.includes(lead))),
  ),
};
// A phone's stored sync fingerprint depends on the order of every schema's fields.
const ruleFields = {
  enabled: leadFields.enabled,
  timeOfDay,
  leadDays: leadFields.leadDays,
  advanceTime: optional(timeOfDay),
  followUpTime: optional(timeOfDay),
};

export const personSchema = z.object({
  id,
  name: filled(MAX_LENGTH.name),
  nickname: optional(text(MAX_LENGTH.name)),
  phone: optional(text(MAX_LENGTH.phone)),
  // A file name in the app's photo folder: the folder's own path changes when iOS updates the app.
  photoUri: optional(text(1000)),
  groupId: optional(id),
  labels: withDefault(list(text(MAX_LENGTH.label), MAX_LABELS), []),
  note: optional(text(MAX_LENGTH.text)),
  deceased: optional(z.boolean()),
  createdAt: optional(instant),
  updatedAt: optional(instant),
});

export const eventSchema = z
  .object({
    id,
    personId: optional(id),
    type: z.enum(EVENT_TYPES),
    title: optional(text(MAX_LENGTH.name)),
    month: whole(1, 12),
    day: whole(1, 31),
    year: optional(year),
    repeat: withDefault(z.enum(["yearly", "once"]), "yearly"),
    reminderOverride: optional(z.object({eventType: optional(z.enum(RULE_TYPES)), ...ruleFields})),
    nameDayKey: optional(text(MAX_LENGTH.name)),
    trackedSince: optional(date),
  })
  .check(z.refine(isRealDate, {path: ["day"]}));

export const reminderRuleSchema = z.object({eventType: z.enum(RULE_TYPES), ...ruleFields});

export const groupSchema = z.object({
  id,
  name: filled(MAX_LENGTH.name),
  color: text(30),
  reminder: optional(z.object(leadFields)),
});

// The country and the rule come from the bundled catalog, so only the choice is stored.
export const notableDaySchema = z.object({id, enabled: z.boolean()});

export const wishLogSchema = z.object({
  id,
  eventId: id,
  occurrenceYear: year,
  wishedAt: instant,
  onTime: z.boolean(),
  // The day of the celebration. The migration gives one to the logs of format 1.
  date: optional(date),
  // Unticked after its day, and kept so that a new tick is still on time.
  undone: optional(z.boolean()),
});

// A day that has ended, with its on-time wishes and its misses. Only the latest days keep `marks`.
export const streakDaySchema = z.object({
  date,
  wished: whole(0, 1e6),
  missed: whole(0, 1e6),
  marks: optional(list(z.object({eventId: id, wished: z.boolean()}), 100)),
});

export const wishTemplateSchema = z.object({
  id,
  text: text(MAX_LENGTH.text),
  eventType: optional(z.enum(EVENT_TYPES)),
  builtIn: withDefault(z.boolean(), false),
  // Marks a built-in template that the user deleted.
  removed: optional(z.boolean()),
});

export const giftSchema = z.object({
  id,
  personId: id,
  occasion: z.enum(["event", "christmas"]),
  eventId: optional(id),
  title: filled(MAX_LENGTH.name),
  price: optional(amount),
  currency: text(10),
  status: z.enum(["idea", "toBuy", "bought", "given"]),
  year,
  givenAt: optional(date),
});

export const budgetSchema = z.object({
  year,
  kind: z.enum(["general", "christmas"]),
  limit: amount,
  currency: optional(text(10)),
});

export const christmasSettingsSchema = z.object({
  year,
  enabled: z.boolean(),
  reminderDate: optional(date),
});

export const settingsSchema = z.object({
  locale: withDefault(z.enum(LOCALES), "en-US"),
  country: withDefault(z.enum(COUNTRIES), "US"),
  theme: withDefault(z.enum(THEMES), "system"),
  todayCard: withDefault(z.boolean(), true),
  // Monday is 1 and Sunday 7.
  weeklyOverview: optional(z.object({weekday: whole(1, 7), timeOfDay})),
  lastSyncAt: optional(instant),
});

export const entitlementSchema = z.object({
  tier: z.enum(["free", "pro"]),
  productId: optional(z.string()),
  expiresAt: optional(instant),
  lifetime: z.boolean(),
});

export const backupMetaSchema = z.object({
  fileId: z.string(),
  createdAt: instant,
  sizeBytes: z.int(),
  deviceName: z.string(),
});
