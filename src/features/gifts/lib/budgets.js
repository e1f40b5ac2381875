import {isSpent} from "./giftRules";
import {currencyOf, minorOf, totalsOf} from "./money";

export const budgetKindOf = (gift) => (gift.occasion === "christmas" ? "christmas" : "general");

export const budgetOf = (budgets, year, kind) =>
  budgets.find((budget) => budget.year === year && budget.kind === kind);

/** The country's currency, unless all the spending is in others, as after a change of country. */
function defaultCurrency(totals, country) {
  const local = currencyOf(country);
  return totals.size === 0 || totals.has(local) ? local : [...totals.keys()][0];
}

/**
 * Where a year's budget stands, in minor units. `spent` is in the budget's own currency, `others`
 * holds the totals in the rest, and `left` is negative past the limit. Without a budget, `limit`
 * and `left` are null.
 */
export function budgetStanding({gifts, budgets, settings}, year, kind) {
  const budget = budgetOf(budgets, year, kind);
  const others = totalsOf(
    gifts.filter((gift) => gift.year === year && budgetKindOf(gift) === kind && isSpent(gift)),
  );
  const currency = budget?.currency ?? defaultCurrency(others, settings.country);
  const spent = others.get(currency) ?? 0;
  others.delete(currency);
  const limit = budget ? minorOf(budget.limit) : null;
  return {currency, spent, others, limit, left: budget ? limit - spent : null};
}
