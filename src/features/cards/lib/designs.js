import {Platform} from "react-native";
import BalloonsArt from "../components/art/BalloonsArt";
import BlossomArt from "../components/art/BlossomArt";
import CakeArt from "../components/art/CakeArt";
import ConfettiArt from "../components/art/ConfettiArt";
import GoldArt from "../components/art/GoldArt";
import HeartsArt from "../components/art/HeartsArt";
import NightArt from "../components/art/NightArt";
import SeasideArt from "../components/art/SeasideArt";
import ShapesArt from "../components/art/ShapesArt";
import WinterArt from "../components/art/WinterArt";

const BOLD = {fontFamily: "PretendardBold"};
const MEDIUM = {fontFamily: "PretendardMedium"};
const SERIF = {fontFamily: Platform.select({ios: "Georgia", default: "serif"})};
const ITALIC = {...SERIF, fontStyle: "italic"};

const box = (left, top, width, height) => ({left, top, width, height});

/**
 * A card is a picture, so its colours do not follow the theme. The art keeps out of `textBox`, where
 * the text stands on `panel` if the art draws one there, and otherwise on the gradient.
 */
export const DESIGNS = {
  balloons: {
    Art: BalloonsArt,
    gradient: ["#6EC1F5", "#D8F0FF"],
    panel: "#FFFFFF",
    type: {...BOLD, color: "#17406B"},
    textBox: box(28, 292, 304, 144),
  },
  confetti: {
    Art: ConfettiArt,
    gradient: ["#FFE27A", "#FFC53D"],
    type: {...BOLD, color: "#33204D"},
    textBox: box(30, 284, 300, 146),
  },
  cake: {
    Art: CakeArt,
    gradient: ["#FFF3F1", "#FFD3DD"],
    type: {...BOLD, color: "#7A1F45"},
    textBox: box(28, 62, 304, 146),
  },
  blossom: {
    Art: BlossomArt,
    gradient: ["#FFFCF3", "#E6F0DA"],
    type: {...ITALIC, color: "#2C4A2E"},
    textBox: box(30, 280, 300, 148),
  },
  night: {
    Art: NightArt,
    gradient: ["#0D1238", "#46328C"],
    type: {...MEDIUM, color: "#FFF3CF"},
    textBox: box(30, 28, 300, 150),
  },
  hearts: {
    Art: HeartsArt,
    gradient: ["#C81E45", "#7C0F35"],
    type: {...ITALIC, color: "#FFF5F5"},
    textBox: box(30, 278, 300, 150),
  },
  gold: {
    Art: GoldArt,
    gradient: ["#2B2620", "#0F0E0D"],
    type: {...SERIF, color: "#F0D9A0"},
    textBox: box(38, 270, 284, 148),
  },
  seaside: {
    Art: SeasideArt,
    gradient: ["#FF8E6E", "#FFE3A3", "#FFE3A3"],
    panel: "#0B5563",
    type: {...MEDIUM, color: "#FFFFFF"},
    textBox: box(28, 294, 304, 142),
  },
  shapes: {
    Art: ShapesArt,
    gradient: ["#F7F1E5", "#EFE6D3"],
    type: {...BOLD, color: "#1D1D1F", textAlign: "left"},
    textBox: box(24, 18, 312, 144),
  },
  winter: {
    Art: WinterArt,
    gradient: ["#0B3B32", "#17654F"],
    type: {...SERIF, color: "#FFFFFF"},
    textBox: box(30, 232, 300, 142),
  },
};
