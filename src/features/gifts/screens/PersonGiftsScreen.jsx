import Plus from "@lucide/icons/icons/plus";
import {useMemo} from "react";
import {View} from "react-native";
import IconButton from "../../../shared/components/IconButton";
import Page from "../../../shared/components/Page";
import Pill from "../../../shared/components/Pill";
import Typography from "../../../shared/components/Typography";
import {byId, byPerson} from "../../../shared/domain/lookups";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useRecords} from "../../../shared/stores/recordStore";
import GiftList from "../components/GiftList";
import NoGifts from "../components/NoGifts";
import {useGiftSheet} from "../hooks/useGiftSheet";
import {itemsByList} from "../lib/giftLists";

const PILL_KINDS = {ideas: "accent", shopping: "ink", history: "plain"};

export default function PersonGiftsScreen({route}) {
  const {t} = useTranslation();
  const {personId} = route.params;
  const person = useRecords(({people}) => byId(people).get(personId));
  const gifts = useRecords((records) => byPerson(records.gifts).get(personId));
  const items = useMemo(() => itemsByList(gifts ?? []), [gifts]);
  const sheet = useGiftSheet("gifts");
  const add = person && (() => sheet.add({personId}));
  return (
    <Page
      title={t("person.gifts")}
      ground="bg-page"
      scroll={false}
      actions={add && <IconButton filled icon={Plus} label={t("gifts.add")} onPress={add} />}
    >
      <GiftList
        items={items}
        sheet={sheet}
        header={person && <Typography variant="heading">{person.name}</Typography>}
        empty={<NoGifts title={t(person ? "gifts.empty.ideas" : "person.gone")} onAdd={add} />}
        renderHeading={({list}) => (
          <View className="pb-1 pt-4">
            <Pill role="heading" kind={PILL_KINDS[list]} label={t(`gifts.lists.${list}`)} />
          </View>
        )}
      />
    </Page>
  );
}
