import {useNavigation} from "@react-navigation/native";
import {useState} from "react";
import BlankSlate from "../../../shared/components/BlankSlate";
import List from "../../../shared/components/List";
import Row from "../../../shared/components/Row";
import Typography from "../../../shared/components/Typography";
import {formatDate} from "../../../shared/i18n/format";
import {nameOf} from "../../../shared/i18n/phrases";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import BirthYearSheet from "./BirthYearSheet";

const keyOf = ({event, person}) => (event ? `event ${event.id}` : person.id);

/** Those whom the average age leaves out. A tap asks for the year, or for the whole birthday. */
export default function LeftOutList({entries, people}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [edited, setEdited] = useState(null);

  const renderItem = ({item: {event, person}}) =>
    event ? (
      <Row
        label={nameOf(event, people)}
        detail={`${formatDate(event)} · ${t("stats.addYear")}`}
        onPress={() => setEdited(event)}
      />
    ) : (
      <Row
        label={person.name}
        detail={t("stats.addBirthday")}
        onPress={() => navigation.navigate("PersonEdit", {personId: person.id})}
      />
    );

  return (
    <>
      <List
        data={entries}
        keyExtractor={keyOf}
        renderItem={renderItem}
        ListHeaderComponent={
          <Typography variant="detail" tone="caption" className="pb-2">
            {t("stats.leftOutHelp")}
          </Typography>
        }
        ListEmptyComponent={<BlankSlate title={t("stats.nobodyLeftOut")} />}
      />
      {edited && (
        <BirthYearSheet
          event={edited}
          name={nameOf(edited, people)}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
