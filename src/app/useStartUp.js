import {useFonts} from "expo-font";
import {hide} from "expo-splash-screen";
import {useEffect} from "react";
import {loadStores} from "../shared/stores/loadStores";
import {useStorageStatus} from "../shared/stores/recordStore";
import {SERVICES} from "./services";

const FONTS = {
  PretendardRegular: require("pretendard-std/dist/public/static/PretendardStd-Regular.otf"),
  PretendardMedium: require("pretendard-std/dist/public/static/PretendardStd-Medium.otf"),
  PretendardSemiBold: require("pretendard-std/dist/public/static/PretendardStd-SemiBold.otf"),
  PretendardBold: require("pretendard-std/dist/public/static/PretendardStd-Bold.otf"),
};

/** Loads fonts and data behind the splash screen, then starts the services. True once it can draw. */
export function useStartUp() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const phase = useStorageStatus((status) => status.phase);
  const started = (fontsLoaded || Boolean(fontError)) && phase !== "loading";

  useEffect(() => {
    loadStores();
  }, []);

  useEffect(() => {
    if (started) hide();
  }, [started]);

  useEffect(() => {
    if (!started || phase !== "ready") return undefined;
    const stops = SERVICES.map((start) => start());
    return () => stops.forEach((stop) => stop());
  }, [started, phase]);

  return started;
}
