import {Text} from "react-native";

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

export default function Typography({variant = "body", tone = "ink", className = "", ...props}) {
  return <Text className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...props} />;
}
