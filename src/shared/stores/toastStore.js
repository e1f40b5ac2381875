import {create} from "zustand";

export const useToast = create(() => ({toast: null}));

/** `action` is an optional `{label, onPress}`, shown as a button. */
export const showToast = (message, action) => useToast.setState({toast: {message, action}});

export const hideToast = () => useToast.setState({toast: null});
