import Bell from "lucide-react-native/icons/bell";
import Briefcase from "lucide-react-native/icons/briefcase";
import Cake from "lucide-react-native/icons/cake";
import Flame from "lucide-react-native/icons/flame";
import Flower from "lucide-react-native/icons/flower-2";
import Gift from "lucide-react-native/icons/gift";
import Heart from "lucide-react-native/icons/heart";
import PawPrint from "lucide-react-native/icons/paw-print";
import Star from "lucide-react-native/icons/star";

/** Each type's icon, and its colour as a key of the theme's `hues`. */
export const EVENT_STYLES = {
  birthday: {icon: Cake, hue: "orange"},
  nameday: {icon: Flower, hue: "blue"},
  anniversary: {icon: Heart, hue: "pink"},
  work: {icon: Briefcase, hue: "mint"},
  memorial: {icon: Flame, hue: "brown"},
  pet: {icon: PawPrint, hue: "tan"},
  other: {icon: Bell, hue: "violet"},
  notable: {icon: Star, hue: "lime"},
  christmas: {icon: Gift, hue: "lime"},
};
