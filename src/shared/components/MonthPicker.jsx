import {View} from "react-native";
import {formatMonth} from "../i18n/format";
import {useTranslation} from "../i18n/useTranslation";
import {textBasis} from "../styles/textBasis";
import Touchable from "./Touchable";
import Typography from "./Typography";

const QUARTERS = [1, 4, 7, 10].map((first) => [first, first + 1, first + 2]);

/** The twelve months, each a single tap. They sit in the form, so that the keyboard stays open. */
export default function MonthPicker({value, onChange}) {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t("dateField.parts.month")}
      className="flex-row flex-wrap rounded-card border border-line bg-card p-1"
    >
      {QUARTERS.map((months) => (
        <View key={months[0]} className="shrink grow flex-row" style={textBasis(8.25)}>
          {months.map((month) => (
            <Touchable
              key={month}
              role="radio"
              aria-checked={month === value}
              aria-label={formatMonth(month)}
              onPress={() => onChange(month)}
              className={`flex-1 items-center justify-center rounded-card ${month === value ? "bg-ink" : "bg-card"}`}
            >
              <Typography variant="label" tone={month === value ? "onSolid" : "ink"}>
                {formatMonth(month, "monthShort")}
              </Typography>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
