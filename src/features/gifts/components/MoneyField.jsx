import {View} from "react-native";
import Field from "../../../shared/components/Field";
import Input from "../../../shared/components/Input";
import Select from "../../../shared/components/Select";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {textBasis} from "../../../shared/styles/textBasis";
import {CURRENCIES} from "../lib/money";

/** An amount, as `readAmount` reads it, beside its currency. */
export default function MoneyField({label, error, hint, currency, onCurrency, ...props}) {
  const {t} = useTranslation();
  const options = [...new Set([...CURRENCIES, currency])].map((value) => ({value, label: value}));
  return (
    <Field label={label} error={error} hint={hint}>
      <View className="flex-row flex-wrap gap-2">
        <View style={textBasis(8)} className="grow-[3]">
          <Input
            label={label}
            inputMode="decimal"
            maxLength={20}
            invalid={Boolean(error)}
            {...props}
          />
        </View>
        <View style={textBasis(6)} className="grow">
          <Select
            label={t("gifts.currency")}
            options={options}
            value={currency}
            onChange={onCurrency}
          />
        </View>
      </View>
    </Field>
  );
}
