import X from "@lucide/icons/icons/x";
import {useImperativeHandle, useRef, useState} from "react";
import {Keyboard, Platform, View} from "react-native";
import {isBlankDate, isPartComplete} from "../domain/dateInput";
import {formatMonth, isAmerican} from "../i18n/format";
import {useTranslation} from "../i18n/useTranslation";
import {textBasis} from "../styles/textBasis";
import Button from "./Button";
import Field from "./Field";
import Input from "./Input";
import MonthPicker from "./MonthPicker";
import PickerButton from "./PickerButton";

const PART_WIDTHS = {day: 4, month: 8, year: 4.5};

function orderOfParts(language) {
  if (language === "hu") return ["year", "month", "day"];
  return isAmerican() ? ["month", "day", "year"] : ["day", "month", "year"];
}

/**
 * Day, month and year as `readDateInput` reads them; the system's picker cannot leave a year out.
 * A finished part hands the focus to the next empty one. `onClear` adds a button that empties it.
 */
export default function DateField({
  ref,
  label,
  value,
  onChange,
  onClear,
  withYear = true,
  ...notes
}) {
  const {t, locale} = useTranslation();
  const [started, setStarted] = useState(false);
  const [monthsOpened, setMonthsOpened] = useState(false);
  const monthsShown = monthsOpened || (started && !value.month);
  const dayRef = useRef(null);
  const monthRef = useRef(null);
  const yearRef = useRef(null);
  const parts = orderOfParts(locale).filter((part) => withYear || part !== "year");
  const invalid = Boolean(notes.error);

  function focus(part) {
    if (part === "day") dayRef.current?.focus();
    if (part === "year") yearRef.current?.focus();
    if (part !== "month") return;
    setStarted(true);
    // On a phone only a text box takes the focus, and the keyboard is needed again in a moment.
    if (Platform.OS === "web") monthRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({focus: () => focus(parts[0])}));

  function focusAfter(part) {
    const later = parts.slice(parts.indexOf(part) + 1);
    const required = parts.filter((other) => other !== part && other !== "year");
    focus([...later, ...required].find((other) => !value[other]));
  }

  function change(part, entered) {
    onChange({...value, [part]: entered});
    if (isPartComplete(part, entered)) focusAfter(part);
  }

  function chooseMonth(month) {
    setMonthsOpened(false);
    // The months go away, and would take a keyboard user's place in the form with them.
    focus("month");
    change("month", month);
  }

  function clear() {
    setStarted(false);
    setMonthsOpened(false);
    onClear();
  }

  function toggleMonths() {
    // Low on the screen, the keyboard would hide them.
    Keyboard.dismiss();
    setMonthsOpened(!monthsOpened);
  }

  const monthButton = (
    <PickerButton
      ref={monthRef}
      label={t("dateField.parts.month")}
      value={value.month && formatMonth(value.month)}
      invalid={invalid}
      expanded={monthsShown}
      onPress={toggleMonths}
    />
  );
  const digits = (part) => (
    <Input
      ref={part === "day" ? dayRef : yearRef}
      label={`${label}: ${t(`dateField.parts.${part}`)}`}
      placeholder={t(`dateField.parts.${part}`)}
      inputMode="numeric"
      maxLength={part === "day" ? 2 : 4}
      invalid={invalid}
      value={value[part]}
      onChangeText={(text) => change(part, text)}
      onFocus={() => setStarted(true)}
      onSubmitEditing={() => focusAfter(part)}
    />
  );
  const clearButton = onClear && !isBlankDate(value) && (
    <Button
      compact
      kind="quiet"
      icon={X}
      label={t("nameDays.clear")}
      aria-label={`${t("nameDays.clear")}: ${label}`}
      onPress={clear}
      className="-my-3 -mr-3 max-w-full"
    />
  );

  return (
    <Field label={label} action={clearButton} {...notes}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {parts.map((part) => (
          <View key={part} className="grow" style={textBasis(PART_WIDTHS[part])}>
            {part === "month" ? monthButton : digits(part)}
          </View>
        ))}
      </View>
      {monthsShown && <MonthPicker value={value.month} onChange={chooseMonth} />}
    </Field>
  );
}
