module.exports = (api) => {
  // Jest has no style sheet for NativeWind to apply, so class names stay plain props there.
  if (api.env("test")) return {presets: ["babel-preset-expo"]};
  return {presets: [["babel-preset-expo", {jsxImportSource: "nativewind"}], "nativewind/babel"]};
};
