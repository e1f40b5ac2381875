import {useRef, useState} from "react";
import {useTranslation} from "../i18n/useTranslation";
import {showError} from "../lib/showError";
import {showToast} from "../stores/toastStore";

const firstOf = (messages) => Object.values(messages ?? {}).find(Boolean);

/**
 * The Save of any form. Errors show from the first try on, a double tap saves once, and a failure
 * is shown and leaves the form open.
 *
 * @param {object} options
 * @param {object} [options.errors] Translation keys by field; a falsy one is no error.
 * @param {object} [options.warnings] The same for likely slips. They show at once, and hold back
 *   the first Save, after which `warned` is true.
 * @param {Function} options.save Saves and closes the form. It gives `false` when the form stays open.
 * @param {boolean} [options.toastErrors] For a long form, where the faulty field can be out of view.
 */
export function useSubmit({errors, warnings, save, toastErrors = false}) {
  const {t} = useTranslation();
  const [tried, setTried] = useState(false);
  const [heldBackBy, setHeldBackBy] = useState(null);
  const busy = useRef(false);
  const warning = firstOf(warnings);

  async function submit(...values) {
    const error = firstOf(errors);
    if (error) {
      setTried(true);
      if (toastErrors) showToast(t(error));
      return;
    }
    if (warning && warning !== heldBackBy) {
      setHeldBackBy(warning);
      if (toastErrors) showToast(t(warning));
      return;
    }
    if (busy.current) return;
    busy.current = true;
    try {
      busy.current = (await save(...values)) !== false;
    } catch (failure) {
      busy.current = false;
      showError(failure);
    }
  }

  return {
    submit,
    warned: Boolean(warning) && warning === heldBackBy,
    warningOf: (field) => (warnings?.[field] ? t(warnings[field]) : null),
    errorOf: (field) => (tried && errors?.[field] ? t(errors[field]) : null),
  };
}
