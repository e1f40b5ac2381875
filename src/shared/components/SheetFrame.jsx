import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from "@gorhom/bottom-sheet";
import Check from "@lucide/icons/icons/check";
import X from "@lucide/icons/icons/x";
import {memo, useCallback, useEffect, useLayoutEffect, useRef} from "react";
import {Keyboard, Platform, Pressable, StyleSheet, TextInput, View} from "react-native";
import {GestureHandlerRootView} from "react-native-gesture-handler";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import {useBackButton} from "../hooks/useBackButton";
import {useTranslation} from "../i18n/useTranslation";
import {ignoringDoubleTap} from "../lib/doubleTap";
import {confirmDiscard} from "../stores/dialogStore";
import {removeSheet} from "../stores/sheetStore";
import {useTheme} from "../styles/theme";
import IconButton from "./IconButton";
import {TextInputContext} from "./Input";
import Typography from "./Typography";

const SLIDE = {duration: 220};
// The library's own labels are English, and make the whole sheet one element for a screen reader.
const UNLABELLED = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  accessibilityHint: "",
};
const TEXT_INPUT = {Box: Platform.OS === "web" ? TextInput : BottomSheetTextInput};
// A sheet that is sliding away takes no touch, key or screen reader.
const INERT = {inert: true, "aria-hidden": true};

function Handle() {
  return <View className="my-3 h-1 w-24 self-center rounded-full bg-fill" />;
}

function Background({style}) {
  const {colors} = useTheme();
  const corners = {borderTopLeftRadius: 24, borderTopRightRadius: 24};
  return <View style={[style, corners, {backgroundColor: colors.page, pointerEvents: "none"}]} />;
}

function Backdrop({style, onPress, ...position}) {
  const {colors} = useTheme();
  return (
    <BottomSheetBackdrop
      {...position}
      {...UNLABELLED}
      style={[style, {backgroundColor: colors.scrim}]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      // Any other behaviour moves the sheet, even one that is closing.
      pressBehavior="none"
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={ignoringDoubleTap(onPress)}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

/** One Sheet as it is drawn. Once `closing`, it slides away and is removed whatever else happens. */
export default memo(function SheetFrame(props) {
  const {id, title, onSubmit, changed, closing, children} = props;
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const sheet = useRef(null);
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  const close = useCallback(() => {
    if (!latest.current.closing) latest.current.onClose();
  }, []);
  const requestClose = useCallback(async () => {
    if (!latest.current.changed || (await confirmDiscard())) close();
  }, [close]);
  const renderBackdrop = useCallback(
    (position) => <Backdrop {...position} onPress={requestClose} />,
    [requestClose],
  );

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useBackButton(closing ? null : requestClose);

  useEffect(() => {
    if (!closing) return undefined;
    sheet.current.forceClose();
    const timer = setTimeout(() => removeSheet(id), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [closing, id]);

  return (
    <View
      style={[StyleSheet.absoluteFill, {pointerEvents: closing ? "none" : "auto"}]}
      {...(closing && INERT)}
    >
      <GestureHandlerRootView>
        <BottomSheet
          ref={sheet}
          topInset={top + 24}
          {...UNLABELLED}
          animationConfigs={SLIDE}
          enablePanDownToClose={!changed}
          keyboardBlurBehavior="restore"
          handleComponent={Handle}
          backgroundComponent={Background}
          backdropComponent={renderBackdrop}
          onClose={close}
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
                <Typography variant="title" role="heading" inHeader className="min-w-0 flex-1">
                  {title}
                </Typography>
                <IconButton icon={X} label={t("common.close")} onPress={requestClose} />
                {onSubmit && (
                  <IconButton filled icon={Check} label={t("common.save")} onPress={onSubmit} />
                )}
              </View>
            </View>
            <View className="gap-4 px-5 pt-2" style={{paddingBottom: bottom + 20}}>
              <TextInputContext value={TEXT_INPUT}>{children}</TextInputContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </View>
  );
});
