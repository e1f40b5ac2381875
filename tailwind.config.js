const {spacing} = require("tailwindcss/defaultTheme");
const palette = require("./src/shared/styles/palette.json");

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value, key)]));

module.exports = {
  content: ["./src/**/*.jsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      ...mapValues(palette.light, (_, role) => `var(--${role})`),
    },
    // Only text is in rem, so a larger browser font behaves as large text does on a phone.
    spacing: mapValues(spacing, (size) =>
      size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size,
    ),
    fontSize: {
      figure: ["1.75rem", "2.25rem"],
      title: ["1.25rem", "1.75rem"],
      body: ["1rem", "1.5rem"],
      detail: ["0.875rem", "1.25rem"],
      small: ["0.75rem", "1rem"],
    },
    fontFamily: {
      regular: ["PretendardRegular"],
      medium: ["PretendardMedium"],
      semibold: ["PretendardSemiBold"],
      bold: ["PretendardBold"],
    },
    borderRadius: {check: "6px", row: "12px", card: "16px", dialog: "20px", full: "9999px"},
  },
  // Each weight is a font file of its own.
  corePlugins: {fontWeight: false},
};
