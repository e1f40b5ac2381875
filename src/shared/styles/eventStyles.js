import Bell from "@lucide/icons/icons/bell";
import Briefcase from "@lucide/icons/icons/briefcase";
import Cake from "@lucide/icons/icons/cake";
import Flame from "@lucide/icons/icons/flame";
import Flower from "@lucide/icons/icons/flower-2";
import Gift from "@lucide/icons/icons/gift";
import Heart from "@lucide/icons/icons/heart";
import PawPrint from "@lucide/icons/icons/paw-print";
import Star from "@lucide/icons/icons/star";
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
