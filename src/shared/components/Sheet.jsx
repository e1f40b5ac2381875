import {BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView} from "@gorhom/bottom-sheet";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import {createContext, useCallback, useEffect, useRef} from "react";
import {useTranslation} from "react-i18next";
import {BackHandler, Keyboard, Platform, View} from "react-native";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import {confirmDiscard} from "../stores/dialogStore";
import {useTheme} from "../styles/theme";
import IconButton from "./IconButton";
import Typography from "./Typography";

export const InsideSheet = createContext(false);

const SLIDE = {duration: 220};
// The library's own labels are English, and make the whole sheet one element for a screen reader.
const UNLABELLED = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  accessibilityHint: "",
};

function Handle() {
  return <View className="my-3 h-1 w-24 self-center rounded-full bg-fill" />;
}

function Ground({style}) {
  const {colors} = useTheme();
  const corners = {borderTopLeftRadius: 24, borderTopRightRadius: 24};
  return <View style={[style, corners, {backgroundColor: colors.page, pointerEvents: "none"}]} />;
}

/**
 * A content-sized bottom sheet, open for as long as it is mounted. `onSubmit` adds the round Save
 * button. With `changed`, closing asks "Discard changes?" first.
 */
export default function Sheet({title, onClose, onSubmit, changed = false, children}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  const modal = useRef(null);
  const latest = useRef(null);
  useEffect(() => {
    latest.current = {changed, onClose};
    return () => (latest.current = null);
  });

  const requestClose = useCallback(async () => {
    if (!latest.current?.changed || (await confirmDiscard())) latest.current?.onClose();
  }, []);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current.present();
    if (Platform.OS !== "android") return undefined;
    const back = BackHandler.addEventListener("hardwareBackPress", () => Boolean(requestClose()));
    return () => back.remove();
  }, [requestClose]);

  const renderBackdrop = useCallback(
    ({style, ...position}) => (
      <BottomSheetBackdrop
        {...position}
        style={[style, {backgroundColor: colors.scrim}]}
        opacity={1}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={0}
        onPress={requestClose}
        {...UNLABELLED}
      />
    ),
    [colors, requestClose],
  );

  return (
    <BottomSheetModal
      ref={modal}
      stackBehavior="push"
      topInset={top + 24}
      {...UNLABELLED}
      animationConfigs={SLIDE}
      enablePanDownToClose={!changed}
      keyboardBlurBehavior="restore"
      handleComponent={Handle}
      backgroundComponent={Ground}
      backdropComponent={renderBackdrop}
      onDismiss={() => latest.current?.onClose()}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-modal
        aria-label={title}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[0]}
      >
        <View>
          <View className="flex-row items-center gap-1 bg-page px-5 pb-2">
            <Typography variant="title" role="heading" inHeader className="flex-1">
              {title}
            </Typography>
            <IconButton icon={X} label={t("common.close")} onPress={requestClose} />
            {onSubmit && (
              <IconButton filled icon={Check} label={t("common.save")} onPress={onSubmit} />
            )}
          </View>
        </View>
        <View className="gap-4 px-5 pt-2" style={{paddingBottom: bottom + 20}}>
          <InsideSheet value>{children}</InsideSheet>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
