import {useMemo} from "react";
import {View} from "react-native";
import List from "../../../shared/components/List";
import Typography from "../../../shared/components/Typography";
import {groupBy} from "../../../shared/domain/lookups";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import OutcomeRow from "./OutcomeRow";

const SUMMARY_ORDER = ["added", "skipped", "failed"];
const LIST_ORDER = ["failed", "added", "skipped"];

function itemsOf(outcomes = []) {
  const groups = groupBy(outcomes, ({status}) => status);
  return LIST_ORDER.filter((status) => groups.has(status)).flatMap((status) => [
    {status},
    ...groups.get(status),
  ]);
}

/** The counts, then the children, then every row under its outcome, failures first. */
export default function OutcomeList({plan, saved, children}) {
  const {t} = useTranslation();
  const items = useMemo(() => itemsOf(plan?.outcomes), [plan]);
  const countOf = (status) => {
    const values = {number: plan.counts[status]};
    return saved ? t(`transfer.done.${status}`, values) : t(`transfer.planned.${status}`, values);
  };
  const toneOf = (status) => (status === "failed" && plan.counts.failed > 0 ? "danger" : "ink");

  const header = (
    <View className="gap-4 pt-1">
      {plan && (
        <View role="status" className="gap-1 rounded-card border border-line bg-card p-4">
          {SUMMARY_ORDER.map((status) => (
            <Typography key={status} variant="heading" tone={toneOf(status)}>
              {countOf(status)}
            </Typography>
          ))}
          {plan.extras > 0 && (
            <Typography variant="detail" tone="secondary">
              {t("transfer.extras", {number: plan.extras})}
            </Typography>
          )}
        </View>
      )}
      {children}
    </View>
  );

  return (
    <List
      data={items}
      ListHeaderComponent={header}
      getItemType={({entry}) => (entry ? "row" : "heading")}
      renderItem={({item: {entry, status}}) =>
        entry ? (
          <OutcomeRow entry={entry} />
        ) : (
          <Typography variant="label" tone="secondary" role="heading" className="pb-1 pt-5">
            {countOf(status)}
          </Typography>
        )
      }
    />
  );
}
