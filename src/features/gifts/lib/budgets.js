import {isSpent} from "./giftRules";
import {currencyOf, minorOf, totalsOf} from "./money";

export const budgetKindOf = (gift) => (gift.occasion === "christmas" ? "christmas" : "general");

/**
 * Where a year's budget stands, in minor units. `spent` is in the budget's own currency, `others`
 * holds the totals in the rest, and `left` is negative past the limit. Without a budget, `limit`
 * and `left` are null.
 */
export function budgetStanding({gifts, budgets, settings}, year, kind) {
  const budget = budgets.find((other) => other.year === year && other.kind === kind);
  const currency = budget?.currency ?? currencyOf(settings.country);
  const others = totalsOf(
    gifts.filter((gift) => gift.year === year && budgetKindOf(gift) === kind && isSpent(gift)),
  );
  const spent = others.get(currency) ?? 0;
  others.delete(currency);
  const limit = budget ? minorOf(budget.limit) : null;
  return {currency, spent, others, limit, left: budget ? limit - spent : null};
}
