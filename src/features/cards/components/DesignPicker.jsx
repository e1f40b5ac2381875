import {View} from "react-native";
import Field from "../../../shared/components/Field";
import Touchable from "../../../shared/components/Touchable";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {DESIGNS} from "../lib/designs";
import GreetingCard from "./GreetingCard";

export default function DesignPicker({value, onChange}) {
  const {t} = useTranslation();
  return (
    <Field label={`${t("cards.design")}: ${t(`cards.designs.${value}`)}`}>
      <View role="radiogroup" aria-label={t("cards.design")} className="flex-row flex-wrap gap-y-1">
        {Object.keys(DESIGNS).map((design) => (
          <Touchable
            key={design}
            role="radio"
            aria-checked={design === value}
            aria-label={t(`cards.designs.${design}`)}
            onPress={() => onChange(design)}
            className="w-1/5 items-center"
          >
            <View
              className={`rounded-row border-2 p-0.5 ${design === value ? "border-accent" : "border-transparent"}`}
            >
              <View className="overflow-hidden rounded-check">
                <GreetingCard design={design} width={48} />
              </View>
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
