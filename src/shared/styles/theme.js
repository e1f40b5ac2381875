import {createContext, useContext} from "react";
import palette from "./palette.json";

export const HUES = Object.keys(palette.hues.light);

const themeOf = (scheme) => ({scheme, colors: palette[scheme], hues: palette.hues[scheme]});

export const THEME_BY_SCHEME = {light: themeOf("light"), dark: themeOf("dark")};

export const ThemeContext = createContext(THEME_BY_SCHEME.light);

/** `{scheme, colors, hues}`, for SVG and for props that take no class name. */
export const useTheme = () => useContext(ThemeContext);
