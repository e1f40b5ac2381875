import ChipGroup from "../../../shared/components/ChipGroup";
import Field from "../../../shared/components/Field";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {columnName} from "../lib/columnLabels";
import {ORDERS} from "../lib/dateText";

/** The order of day and month for one spelling of a column's dates, named by an example. */
export default function DateOrderField({column, spelling, onChange}) {
  const {t} = useTranslation();
  const {order, guessed, example} = column.orders[spelling];
  const label = t("transfer.order", {column: `${columnName(column)} (${example})`});
  const choose = (chosen) =>
    onChange(column, {orders: {...column.orders, [spelling]: {order: chosen, guessed, example}}});
  return (
    <Field label={label} hint={guessed && t("transfer.orderGuessed")}>
      <ChipGroup
        label={label}
        options={ORDERS.map((value) => ({value, label: t(`transfer.orders.${value}`)}))}
        value={order}
        onChange={choose}
      />
    </Field>
  );
}
