export const PRO_SCREENS = {};
