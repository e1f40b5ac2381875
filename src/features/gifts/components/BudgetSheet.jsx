import {useState} from "react";
import {useTranslation} from "react-i18next";
import Sheet from "../../../shared/components/Sheet";
import {useDraft} from "../../../shared/hooks/useDraft";
import {amountInputOf, readAmount} from "../lib/money";
import {saveBudget} from "../stores/giftActions";
import MoneyField from "./MoneyField";

export default function BudgetSheet({year, kind, standing: {limit, currency}, onClose}) {
  const {t} = useTranslation();
  const {draft, edit, bind, changed} = useDraft({
    limit: amountInputOf(limit && limit / 100),
    currency,
  });
  const [tried, setTried] = useState(false);
  const {amount, error} = readAmount(draft.limit);

  function submit() {
    setTried(true);
    if (error) return;
    saveBudget({year, kind, limit: amount, currency: draft.currency});
    onClose();
  }

  return (
    <Sheet
      title={t(`budget.kinds.${kind}`, {year})}
      changed={changed}
      onSubmit={submit}
      onClose={onClose}
    >
      <MoneyField
        label={t("budget.limit")}
        error={tried && error ? t(error) : null}
        hint={t("budget.hint")}
        currency={draft.currency}
        onCurrency={(chosen) => edit({currency: chosen})}
        {...bind("limit")}
      />
    </Sheet>
  );
}
