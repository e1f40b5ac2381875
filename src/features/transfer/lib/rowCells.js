import {groupBy} from "../../../shared/domain/lookups";

/** Why one row cannot be imported. `reason` is a key under "transfer.failures". */
export class RowFault {
  constructor(reason, values) {
    this.reason = reason;
    this.values = values;
  }
}

/** Reads a table's cells by role. Of several columns with one role, the first filled one counts. */
export function cellReader(columns) {
  const isMobile = ({named}) => named === "mobile";
  const ranked = [...columns.filter(isMobile), ...columns.filter((one) => !isMobile(one))];
  const byRole = groupBy(ranked, ({role}) => role);
  const filled = (cells, role) => byRole.get(role)?.find(({index}) => cells[index]);
  const refuse = (reason, cells, role) => {
    const {header, index} = filled(cells, role);
    throw new RowFault(reason, {column: header || index + 1, value: cells[index].slice(0, 60)});
  };

  function text(cells, role, limit = Infinity) {
    const value = cells[filled(cells, role)?.index] ?? "";
    return value.length > limit ? refuse("tooLong", cells, role) : value;
  }

  /** The cell as `meaningOf` understands it, or null when it is empty. */
  function meaning(cells, role, meaningOf) {
    const value = text(cells, role);
    return value ? (meaningOf(value) ?? refuse("badValue", cells, role)) : null;
  }

  return {columnsOf: (role) => byRole.get(role) ?? [], text, meaning, refuse};
}
