import {create} from "zustand";

export const useToast = create(() => ({toast: null}));

/** `action` is an optional `{label, onPress}`, shown as a button. */
export const showToast = (message, action) => useToast.setState({toast: {message, action}});

export const hideToast = () => useToast.setState({toast: null});

/** A toast with a button takes taps, so it must not follow the user onto whatever they open next. */
export function hideToastWithAction() {
  if (useToast.getState().toast?.action) hideToast();
}
