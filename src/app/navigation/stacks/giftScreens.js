export const GIFT_SCREENS = {};
