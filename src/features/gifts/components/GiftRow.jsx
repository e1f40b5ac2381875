import GiftIcon from "@lucide/icons/icons/gift";
import Lightbulb from "@lucide/icons/icons/lightbulb";
import ShoppingCart from "@lucide/icons/icons/shopping-cart";
import {memo} from "react";
import {View} from "react-native";
import Icon from "../../../shared/components/Icon";
import IconButton from "../../../shared/components/IconButton";
import Pill from "../../../shared/components/Pill";
import Tick from "../../../shared/components/Tick";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {epochDayOfIso} from "../../../shared/domain/days";
import {byId} from "../../../shared/domain/lookups";
import {formatDay} from "../../../shared/i18n/format";
import {kindOf} from "../../../shared/i18n/phrases";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useRecords} from "../../../shared/stores/recordStore";
import {yearGivenBefore} from "../lib/giftRules";
import {formatMoney, minorOf} from "../lib/money";
import {changeStatus} from "../stores/giftActions";

const MARKS = {idea: Lightbulb, given: GiftIcon};
const NEXT_STEPS = {
  idea: {status: "toBuy", icon: ShoppingCart, label: "gifts.toShopping"},
  bought: {status: "given", icon: GiftIcon, label: "gifts.markGiven"},
};

function detailOf({status, price, currency, occasion, year, givenAt}, event, t) {
  const isChristmas = occasion === "christmas";
  return [
    t(`gifts.statuses.${status}`),
    typeof price === "number" && formatMoney(minorOf(price), currency),
    isChristmas ? t("gifts.christmasOf", {year}) : event && kindOf(event),
    status === "given" &&
      (givenAt ? formatDay(epochDayOfIso(givenAt), "full") : !isChristmas && year),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** A gift with the one-tap step to its next status. `selected` is undefined outside multi-select. */
export default memo(function GiftRow({gift, selected, onPress, onLongPress}) {
  const {t} = useTranslation();
  const {title, status} = gift;
  const event = useRecords(({events}) => byId(events).get(gift.eventId));
  const repeatYear = useRecords(({gifts}) =>
    status === "given" ? null : yearGivenBefore(gifts, gift),
  );
  const selecting = selected !== undefined;
  const step = !selecting && NEXT_STEPS[status];
  const bought = status === "bought";

  return (
    <View className="flex-row items-center gap-2">
      {MARKS[status] || selecting ? (
        <View className="w-11 items-center">
          <Icon as={MARKS[status] ?? ShoppingCart} tone="caption" size={22} />
        </View>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={bought}
          aria-label={t("gifts.markBought", {title})}
          onPress={() => changeStatus(gift, bought ? "toBuy" : "bought")}
          className="w-11 items-center justify-center"
        >
          <Tick checked={bought} />
        </Touchable>
      )}
      <Touchable
        role={selecting ? "checkbox" : "button"}
        aria-checked={selected}
        onPress={() => onPress(gift)}
        onLongPress={() => onLongPress(gift)}
        className="flex-1 flex-row items-center gap-3 py-2"
      >
        <View className="flex-1">
          <Typography>{title}</Typography>
          <Typography variant="detail" tone="caption">
            {detailOf(gift, event, t)}
          </Typography>
          {repeatYear !== null && (
            <Pill small kind="soft" label={t("gifts.repeat", {year: repeatYear})} />
          )}
        </View>
        {selecting && <Tick checked={selected} />}
      </Touchable>
      {step && (
        <IconButton
          icon={step.icon}
          tone="accent-ink"
          label={t(step.label, {title})}
          onPress={() => changeStatus(gift, step.status)}
        />
      )}
    </View>
  );
});
