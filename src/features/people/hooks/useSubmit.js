import {useRef, useState} from "react";
import {useTranslation} from "react-i18next";
import {useDiscardGuard} from "../../../shared/hooks/useDiscardGuard";
import {showError} from "../../../shared/lib/showError";
import {showToast} from "../../../shared/stores/toastStore";

/**
 * The Save of a full-page form. Errors show from the first try on, a double tap saves once, and a
 * refusal leaves the form open. `save(release)` calls `release` just before it leaves the screen.
 */
export function useSubmit({changed, errors, save}) {
  const {t} = useTranslation();
  const release = useDiscardGuard(changed);
  const [tried, setTried] = useState(false);
  const busy = useRef(false);

  async function submit() {
    setTried(true);
    if (errors) showToast(t(Object.values(errors).find(Boolean)));
    if (errors || busy.current) return;
    busy.current = true;
    let left = false;
    await save(() => {
      left = true;
      release();
    }).catch(showError);
    busy.current = left;
  }

  return {
    submit,
    release,
    errorOf: (field) => (tried && errors?.[field] ? t(errors[field]) : null),
  };
}
