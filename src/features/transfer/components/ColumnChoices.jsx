import {useState} from "react";
import Button from "../../../shared/components/Button";
import RowGroup from "../../../shared/components/RowGroup";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {ROLE_LABELS} from "../lib/columnLabels";
import {DATE_ROLES} from "../lib/columns";
import ColumnRow from "./ColumnRow";
import DateOrderField from "./DateOrderField";

const SHOWN_AT_FIRST = 6;

/** A table's date orders and columns. `place` tells the table from the file's others. */
export default function ColumnChoices({columns, place, onChange}) {
  const {t} = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const settled = columns.filter(({role, isOpen}) => ROLE_LABELS.has(role) && !isOpen);
  const dated = columns.filter(({role, orders}) => orders && DATE_ROLES.has(role));
  if (settled.length === 0) return null;

  return (
    <>
      {dated
        .slice(0, limit)
        .flatMap((column) =>
          Object.keys(column.orders).map((spelling) => (
            <DateOrderField
              key={`${column.index} ${spelling}`}
              column={column}
              spelling={spelling}
              onChange={onChange}
            />
          )),
        )}
      <RowGroup title={[t("transfer.columns"), place].filter(Boolean).join(" · ")}>
        {settled.slice(0, limit).map((column) => (
          <ColumnRow key={column.index} column={column} onChange={onChange} />
        ))}
        {settled.length > limit && (
          <Button
            compact
            kind="quiet"
            label={t("common.showMore", {number: settled.length - limit})}
            onPress={() => setLimit(Infinity)}
          />
        )}
      </RowGroup>
    </>
  );
}
