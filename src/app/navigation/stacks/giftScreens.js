export const GIFT_SCREENS = {
  Gifts: () => require("../../../features/gifts/screens/GiftsScreen"),
  PersonGifts: () => require("../../../features/gifts/screens/PersonGiftsScreen"),
  Christmas: () => require("../../../features/gifts/screens/ChristmasScreen"),
  Card: () => require("../../../features/cards/screens/CardScreen"),
};
