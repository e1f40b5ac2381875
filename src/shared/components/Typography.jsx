import {Platform, Text} from "react-native";

const VARIANTS = {
  figure: "font-bold text-figure",
  title: "font-semibold text-title",
  heading: "font-semibold text-body",
  body: "font-regular text-body",
  strong: "font-medium text-body",
  detail: "font-regular text-detail",
  label: "font-medium text-detail",
  caption: "font-medium text-small",
};

const TONES = {
  ink: "text-ink",
  secondary: "text-secondary",
  caption: "text-caption",
  accent: "text-accent-ink",
  danger: "text-danger",
  onSolid: "text-on-solid",
};

// A screen's header shares its line with buttons, so it grows to at most 150%.
const HEADER_LIMIT = 1.5;
const inBrowserUpTo = (rem) => `min(${rem}rem, ${rem * 16 * HEADER_LIMIT}px)`;
const headerLimit = (size, line) =>
  Platform.OS === "web"
    ? {style: {fontSize: inBrowserUpTo(size), lineHeight: inBrowserUpTo(line)}}
    : {maxFontSizeMultiplier: HEADER_LIMIT};
const IN_HEADER = {title: headerLimit(1.25, 1.75), caption: headerLimit(0.75, 1)};

export default function Typography({
  variant = "body",
  tone = "ink",
  inHeader,
  className = "",
  ...props
}) {
  const look = `${VARIANTS[variant]} ${TONES[tone]} ${className}`;
  return <Text className={look} {...(inHeader && IN_HEADER[variant])} {...props} />;
}
