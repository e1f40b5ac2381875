export const PRO_SCREENS = {
  Paywall: () => require("../../../features/pro/screens/PaywallScreen"),
};
