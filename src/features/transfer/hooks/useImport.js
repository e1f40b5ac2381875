import {useState} from "react";
import {errorText} from "../../../shared/i18n/errorText";
import {currentDay} from "../../../shared/lib/clock";
import {pickFile} from "../../../shared/lib/pickFile";
import {showError} from "../../../shared/lib/showError";
import {UserError} from "../../../shared/lib/userError";
import {useRecords} from "../../../shared/stores/recordStore";
import {contactsSource} from "../lib/contactsSource";
import {readContacts, shareMoreContacts} from "../lib/device/contacts";
import {createPlanner, guessSheets, withColumnChange} from "../lib/importer";
import {MAX_BYTES} from "../lib/limits";
import {NOT_UTF8, openFile} from "../lib/openFile";
import {saveImport} from "../stores/transferActions";

const START = {step: "start"};
const currentCountry = () => useRecords.getState().settings.country;

/**
 * The steps of an import: "start", "preview" and "report". At the start, `denied` and `undecoded`
 * tell why the last try stopped. A preview has a `plan`, or else the `refusal` that prevents one.
 */
export function useImport(run) {
  const [state, setState] = useState(START);

  async function preview(draft, onProgress) {
    const sheets = draft.sheets ?? guessSheets(draft.source, currentCountry());
    const next = {...draft, sheets, step: "preview", plan: null, refusal: null};
    try {
      const options = {today: currentDay(), now: Date.now(), onProgress};
      const planFor = await createPlanner(draft.source, sheets, options);
      setState({...next, planFor, plan: planFor(useRecords.getState())});
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      setState({...next, refusal: errorText(error)});
    }
  }

  const readFile = (file, encoding) =>
    run(async (onProgress) => {
      try {
        const source = openFile(file, encoding);
        await preview({source, file, encoding}, onProgress);
      } catch (error) {
        if (error.key !== NOT_UTF8) throw error;
        setState({...START, undecoded: errorText(error), file});
      }
    });

  const fromContacts = () =>
    run(async (onProgress) => {
      const {access, contacts} = await readContacts(onProgress);
      if (access === "denied") setState({...START, denied: true});
      else await preview({source: contactsSource(contacts), access}, onProgress);
    });

  function changeColumn(column, changes) {
    const sheets = withColumnChange(state.sheets, column, changes, currentCountry());
    return run((onProgress) => preview({...state, sheets}, onProgress));
  }

  return {
    ...state,
    fromContacts,
    changeColumn,
    fromFile: () =>
      pickFile({maxBytes: MAX_BYTES}).then((file) => file && readFile(file), showError),
    chooseEncoding: (encoding) => readFile(state.file, encoding),
    shareMore: () => shareMoreContacts().then(fromContacts, showError),
    reset: () => setState(START),
    save: () =>
      run(async () => {
        const plan = await saveImport(state.planFor, state.source.dataFile?.photos);
        setState({step: "report", plan});
      }),
  };
}
