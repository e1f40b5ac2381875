export const PRO_SCREENS = {
  Paywall: () => require("../../../features/pro/screens/PaywallScreen"),
  Groups: () => require("../../../features/groups/screens/GroupsScreen"),
  Templates: () => require("../../../features/wishes/screens/TemplatesScreen"),
  Wish: () => require("../../../features/wishes/screens/WishScreen"),
};
