import Bell from "lucide-react-native/icons/bell";
import Briefcase from "lucide-react-native/icons/briefcase";
import Cake from "lucide-react-native/icons/cake";
import Flame from "lucide-react-native/icons/flame";
import Flower from "lucide-react-native/icons/flower-2";
import Gift from "lucide-react-native/icons/gift";
import Heart from "lucide-react-native/icons/heart";
import PawPrint from "lucide-react-native/icons/paw-print";
import Star from "lucide-react-native/icons/star";
import {ALL_TYPES, TRAITS} from "../domain/eventTypes";

const ICONS = {
  birthday: Cake,
  nameday: Flower,
  anniversary: Heart,
  work: Briefcase,
  memorial: Flame,
  pet: PawPrint,
  other: Bell,
  notable: Star,
  christmas: Gift,
};

/** Each type's icon, and its colour as a key of the theme's `hues`. */
export const EVENT_STYLES = Object.fromEntries(
  ALL_TYPES.map((type) => [type, {icon: ICONS[type], hue: TRAITS[type].hue}]),
);
