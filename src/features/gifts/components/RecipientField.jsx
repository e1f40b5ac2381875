import {useDeferredValue, useMemo, useState} from "react";
import {View} from "react-native";
import Button from "../../../shared/components/Button";
import Field from "../../../shared/components/Field";
import PersonRow from "../../../shared/components/PersonRow";
import PickerButton from "../../../shared/components/PickerButton";
import SearchField from "../../../shared/components/SearchField";
import Typography from "../../../shared/components/Typography";
import {byId} from "../../../shared/domain/lookups";
import {searchOrGuess} from "../../../shared/domain/search";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useRecords} from "../../../shared/stores/recordStore";

const FIRST_SHOWN = 4;
const MORE_SHOWN = 20;

/** The chosen person, or a search for one that draws only its first matches. */
export default function RecipientField({personId, error, onChange}) {
  const {t} = useTranslation();
  const people = useRecords((records) => records.people);
  const [typed, setTyped] = useState("");
  const [shown, setShown] = useState(FIRST_SHOWN);
  const query = useDeferredValue(typed);
  const living = useMemo(() => people.filter(({deceased}) => !deceased), [people]);
  const {matches, guessed} = useMemo(
    () => (query ? searchOrGuess(living, query) : {matches: living}),
    [living, query],
  );
  const chosen = byId(people).get(personId);
  const label = t("person.title");
  if (chosen) {
    return (
      <Field label={label}>
        <PickerButton label={label} value={chosen.name} onPress={() => onChange(null)} />
      </Field>
    );
  }

  function find(text) {
    setTyped(text);
    setShown(FIRST_SHOWN);
  }

  return (
    <Field label={label} error={error}>
      <SearchField value={typed} onChangeText={find} />
      <View>
        {guessed && (
          <Typography variant="detail" tone="caption">
            {t("search.guesses")}
          </Typography>
        )}
        {matches.slice(0, shown).map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            detail={[person.nickname, ...person.labels].filter(Boolean).join(" · ")}
            onPress={({id}) => onChange(id)}
          />
        ))}
        {matches.length > shown && (
          <Button
            compact
            kind="quiet"
            label={t("common.showMore", {number: Math.min(MORE_SHOWN, matches.length - shown)})}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
        {matches.length === 0 && (
          <Typography variant="detail" tone="caption">
            {t(living.length > 0 ? "search.nothing" : "upcoming.empty")}
          </Typography>
        )}
      </View>
    </Field>
  );
}
