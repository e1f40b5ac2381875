import {create} from "zustand";
import {t} from "../i18n/i18n";

export const useDialogs = create(() => ({waiting: []}));

/**
 * Resolves to the `value` of the chosen action, or to undefined when dismissed.
 * An action is `{label, value, kind}`, with Button's kinds.
 */
export function showDialog({title, message, actions}) {
  return new Promise((resolve) => {
    const dialog = {title, message, actions};
    dialog.close = (value) => {
      useDialogs.setState(({waiting}) => ({waiting: waiting.filter((other) => other !== dialog)}));
      resolve(value);
    };
    useDialogs.setState(({waiting}) => ({waiting: [...waiting, dialog]}));
  });
}

export const showMessage = (text) => showDialog({...text, actions: [{label: t("common.ok")}]});

export async function confirm({confirmLabel, cancelLabel = t("common.cancel"), danger, ...text}) {
  const actions = [
    {label: confirmLabel, value: true, kind: danger ? "danger" : "primary"},
    {label: cancelLabel, kind: "outline"},
  ];
  return (await showDialog({...text, actions})) === true;
}

export const confirmDiscard = () =>
  confirm({title: t("common.discardTitle"), confirmLabel: t("common.discard"), danger: true});
