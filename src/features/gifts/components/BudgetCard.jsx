import ChevronLeft from "@lucide/icons/icons/chevron-left";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import {useMemo, useState} from "react";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import IconButton from "../../../shared/components/IconButton";
import Typography from "../../../shared/components/Typography";
import {useFeature} from "../../../shared/hooks/useFeature";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {budgetStanding} from "../lib/budgets";
import {formatMoney, formatTotals} from "../lib/money";
import BudgetSheet from "./BudgetSheet";

/** A year's spending against its limit, with the arrows that choose the year. */
export default function BudgetCard({records, kind, year, onYear, note}) {
  const {t} = useTranslation();
  const {guard} = useFeature(kind === "christmas" ? "christmas" : "gifts");
  const [editing, setEditing] = useState(false);
  const standing = useMemo(() => budgetStanding(records, year, kind), [records, year, kind]);
  const {currency, spent, others, limit, left} = standing;
  const money = (minor) => formatMoney(minor, currency);
  const hasLimit = limit !== null;
  const isOver = left < 0;
  const edit = () => setEditing(true);
  const notes = [
    hasLimit && others.size > 0 && t("budget.otherCurrencies", {amounts: formatTotals(others)}),
    note,
  ].filter(Boolean);

  return (
    <View className="gap-2 rounded-card border border-line bg-card px-4 pb-2 pt-1">
      <View className="-mr-3 flex-row items-center">
        <Typography variant="label" tone="secondary" className="flex-1">
          {t(`budget.kinds.${kind}`, {year})}
        </Typography>
        <IconButton
          repeatable
          icon={ChevronLeft}
          label={t("gifts.previousYear")}
          onPress={() => onYear(year - 1)}
        />
        <IconButton
          repeatable
          icon={ChevronRight}
          label={t("gifts.nextYear")}
          onPress={() => onYear(year + 1)}
        />
      </View>
      <Typography variant="title">
        {hasLimit
          ? t("budget.spentOf", {spent: money(spent), limit: money(limit)})
          : t("budget.spent", {spent: formatTotals([[currency, spent], ...others])})}
      </Typography>
      {hasLimit && (
        <View aria-hidden className="h-2 overflow-hidden rounded-full bg-fill">
          <View
            className={`h-2 rounded-full ${isOver ? "bg-danger" : "bg-accent"}`}
            style={{width: `${isOver ? 100 : (100 * spent) / (limit || 1)}%`}}
          />
        </View>
      )}
      {notes.map((text) => (
        <Typography key={text} variant="detail" tone="caption">
          {text}
        </Typography>
      ))}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {hasLimit && (
          <Typography
            variant="label"
            tone={isOver ? "danger" : "secondary"}
            role={isOver ? "alert" : undefined}
            className="max-w-full"
          >
            {t(isOver ? "budget.over" : "budget.left", {amount: money(Math.abs(left))})}
          </Typography>
        )}
        <Button
          compact
          kind="quiet"
          label={t(hasLimit ? "budget.change" : "budget.set")}
          onPress={hasLimit ? edit : guard(edit)}
          className="-mx-3 max-w-full"
        />
      </View>
      {editing && (
        <BudgetSheet
          year={year}
          kind={kind}
          standing={standing}
          onClose={() => setEditing(false)}
        />
      )}
    </View>
  );
}
