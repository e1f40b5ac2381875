import {t} from "../../../shared/i18n/i18n";
import {currentDay} from "../../../shared/lib/clock";
import {confirm} from "../../../shared/stores/dialogStore";
import {
  changeRecords,
  dropRecords,
  putRecord,
  useRecords,
} from "../../../shared/stores/recordStore";
import {showToast} from "../../../shared/stores/toastStore";
import {budgetKindOf, budgetStanding} from "../lib/budgets";
import {withStatus} from "../lib/giftRules";
import {formatMoney} from "../lib/money";

/** Also warns when the gift adds to spending past the limit, as the budget may be out of sight. */
export function saveGift(gift) {
  const standing = () => budgetStanding(useRecords.getState(), gift.year, budgetKindOf(gift));
  const before = standing();
  putRecord("gifts", gift);
  const {spent, left, currency} = standing();
  if (left < 0 && spent > before.spent) {
    showToast(t("budget.over", {amount: formatMoney(-left, currency)}));
  }
}

/** A gift that moves to another Christmas leaves the list in view, so a toast says where it went. */
export function changeStatus(gift, status) {
  const changed = withStatus(gift, status, currentDay());
  if (gift.occasion === "christmas" && changed.year !== gift.year) {
    showToast(t("christmas.moved", {year: changed.year}));
  }
  saveGift(changed);
}

/** Asks, then deletes. Resolves to whether it did. */
export async function confirmGiftRemoval(ids) {
  const agreed = await confirm({
    title: t("removal.title"),
    message: `${t("removal.intro")}\n${t("removal.counts.gifts", {count: ids.length})}`,
    confirmLabel: t("common.delete"),
    danger: true,
  });
  if (agreed) dropRecords("gifts", ids);
  return agreed;
}

/** A null limit removes the budget. */
export function saveBudget(budget) {
  if (budget.limit !== null) return putRecord("budgets", budget);
  return changeRecords(({budgets}) => ({
    budgets: budgets.filter(({year, kind}) => year !== budget.year || kind !== budget.kind),
  }));
}
