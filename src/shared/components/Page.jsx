import ChevronLeft from "@lucide/icons/icons/chevron-left";
import {useNavigation} from "@react-navigation/native";
import {KeyboardAvoidingView, View} from "react-native";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import {useTranslation} from "../i18n/useTranslation";
import IconButton from "./IconButton";
import ScrollArea from "./ScrollArea";
import Typography from "./Typography";

/**
 * The frame of an inner screen. `footer` stays pinned above the keyboard. Pass `scroll={false}` when
 * the content is a list of its own.
 */
export default function Page({
  title,
  actions,
  footer,
  ground = "bg-form",
  scroll = true,
  children,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top, bottom, left, right} = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${ground}`}
      style={{paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right}}
    >
      <View className="flex-row items-center gap-1 py-3 pl-2 pr-4">
        <IconButton
          icon={ChevronLeft}
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        <Typography variant="title" role="heading" inHeader className="min-w-0 flex-1">
          {title}
        </Typography>
        {actions}
      </View>
      <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
        {scroll ? <ScrollArea>{children}</ScrollArea> : children}
        {footer && <View className="gap-2 px-5 py-3">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
