// "Records" is everything the user keeps: the lists below, and `settings`.
import {compile} from "zod/mini";
import {UserError} from "../lib/userError";
import {MAX_EVENTS, MAX_PEOPLE} from "./constants";
import {memoizeWeak} from "./memoize";
import {
  budgetSchema,
  christmasSettingsSchema,
  eventSchema,
  giftSchema,
  groupSchema,
  notableDaySchema,
  personSchema,
  reminderRuleSchema,
  settingsSchema,
  streakDaySchema,
  wishLogSchema,
  wishTemplateSchema,
} from "./schemas";

// A compiled schema is about ten times as fast, and compiling costs as much as this many records.
const WORTH_COMPILING = 200;
const compiled = memoizeWeak((schema) => compile(schema));

const idOf = (record) => record.id;

/** The lists that the user edits. */
export const COLLECTIONS = {
  people: {schema: personSchema, keyOf: idOf},
  events: {schema: eventSchema, keyOf: idOf},
  reminderRules: {schema: reminderRuleSchema, keyOf: (rule) => rule.eventType},
  groups: {schema: groupSchema, keyOf: idOf},
  notableDays: {schema: notableDaySchema, keyOf: idOf},
  wishLogs: {schema: wishLogSchema, keyOf: idOf},
  wishTemplates: {schema: wishTemplateSchema, keyOf: idOf},
  gifts: {schema: giftSchema, keyOf: idOf},
  budgets: {schema: budgetSchema, keyOf: (budget) => `${budget.year} ${budget.kind}`},
  christmasSettings: {schema: christmasSettingsSchema, keyOf: (entry) => entry.year},
};

/** All that is stored. The streak's past grows with time alone, so it is no edit to sync or merge. */
export const STORED_LISTS = {
  ...COLLECTIONS,
  streakDays: {schema: streakDaySchema, keyOf: (entry) => entry.date},
};

/**
 * Validates untrusted collections and settings. Whatever fails comes back whole in `rejected`, as
 * `{collection, position, field, value}`, and stops the rest only if `onReject` throws.
 */
export function readRecords(source, onReject) {
  const records = {};
  const rejected = [];
  const reject = (collection, position, value, field) => {
    onReject?.({collection, position, field});
    rejected.push({collection, position, field, value});
  };
  const firstField = (error) => error.issues[0].path.join(".");

  for (const [name, {schema, keyOf}] of Object.entries(STORED_LISTS)) {
    const values = source[name] ?? [];
    const accepted = new Map();
    if (!Array.isArray(values)) reject(name, 1, values, name);
    else {
      const checker = values.length > WORTH_COMPILING ? compiled(schema) : schema;
      values.forEach((value, index) => {
        const {success, data, error} = checker.safeParse(value);
        if (!success) reject(name, index + 1, value, firstField(error) || name);
        else if (accepted.has(keyOf(data))) reject(name, index + 1, value, "id");
        else accepted.set(keyOf(data), data);
      });
    }
    records[name] = [...accepted.values()];
  }

  const settings = settingsSchema.safeParse(source.settings ?? {});
  if (settings.success) records.settings = settings.data;
  else {
    reject("settings", 1, source.settings, firstField(settings.error) || "settings");
    const usable = Object.entries(source.settings).filter(
      ([key, value]) => settingsSchema.safeParse({[key]: value}).success,
    );
    records.settings = settingsSchema.parse(Object.fromEntries(usable));
  }
  return {records, rejected};
}

export const emptyRecords = (settings) => readRecords({settings}).records;

export function assertWithinLimits({people, events}) {
  if (people?.length > MAX_PEOPLE) throw new UserError("errors.tooManyPeople", {limit: MAX_PEOPLE});
  if (events?.length > MAX_EVENTS) throw new UserError("errors.tooManyEvents", {limit: MAX_EVENTS});
}
