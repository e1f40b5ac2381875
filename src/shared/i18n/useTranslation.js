import {createContext, useContext} from "react";
import {memoize} from "../domain/memoize";
import {t} from "./i18n";

export const LocaleContext = createContext("en-US");

const translationOf = memoize((locale) => ({locale, t: (key, values) => t(key, values)}));

/** `{t, locale}`. Each language has a `t` of its own, so whatever depends on it is drawn again. */
export const useTranslation = () => translationOf(useContext(LocaleContext));
