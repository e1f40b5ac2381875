import {useRef, useState} from "react";
import {useTranslation} from "react-i18next";
import {showError} from "../lib/showError";
import {showToast} from "../stores/toastStore";

/**
 * The Save of any form. Errors show from the first try on, a double tap saves once, and a failure
 * is shown and leaves the form open.
 *
 * @param {object} options
 * @param {object} [options.errors] Translation keys by field; a falsy one is no error.
 * @param {Function} options.save Saves and closes the form. It gives `false` when the form stays open.
 * @param {boolean} [options.toastErrors] For a long form, where the faulty field can be out of view.
 */
export function useSubmit({errors, save, toastErrors = false}) {
  const {t} = useTranslation();
  const [tried, setTried] = useState(false);
  const busy = useRef(false);

  async function submit() {
    const error = Object.values(errors ?? {}).find(Boolean);
    if (error) {
      setTried(true);
      if (toastErrors) showToast(t(error));
      return;
    }
    if (busy.current) return;
    busy.current = true;
    try {
      busy.current = (await save()) !== false;
    } catch (failure) {
      busy.current = false;
      showError(failure);
    }
  }

  return {submit, errorOf: (field) => (tried && errors?.[field] ? t(errors[field]) : null)};
}
