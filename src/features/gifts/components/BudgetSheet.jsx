import Sheet from "../../../shared/components/Sheet";
import {useDraft} from "../../../shared/hooks/useDraft";
import {useSubmit} from "../../../shared/hooks/useSubmit";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useRecords} from "../../../shared/stores/recordStore";
import {budgetOf} from "../lib/budgets";
import {amountInputOf, readAmount} from "../lib/money";
import {saveBudget} from "../stores/giftActions";
import MoneyField from "./MoneyField";

const fieldsOf = ({limit, currency}) => ({limit: readAmount(limit).amount, currency});

export default function BudgetSheet({year, kind, standing: {limit, currency}, onClose}) {
  const {t} = useTranslation();
  const {draft, edit, bind, changed, changes} = useDraft({
    limit: amountInputOf(limit && limit / 100),
    currency,
  });

  function save() {
    const stored = budgetOf(useRecords.getState().budgets, year, kind);
    if (changed) saveBudget({year, kind, ...fieldsOf(draft), ...stored, ...changes(fieldsOf)});
    onClose();
  }
  const {submit, errorOf} = useSubmit({errors: {limit: readAmount(draft.limit).error}, save});

  return (
    <Sheet
      title={t(`budget.kinds.${kind}`, {year})}
      changed={changed}
      onSubmit={submit}
      onClose={onClose}
    >
      <MoneyField
        label={t("budget.limit")}
        error={errorOf("limit")}
        hint={t("budget.hint")}
        currency={draft.currency}
        onCurrency={(chosen) => edit({currency: chosen})}
        {...bind("limit")}
      />
    </Sheet>
  );
}
