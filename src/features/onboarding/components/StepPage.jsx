import ChevronLeft from "@lucide/icons/icons/chevron-left";
import {View} from "react-native";
import {SafeAreaView} from "react-native-safe-area-context";
import IconButton from "../../../shared/components/IconButton";
import ScrollArea from "../../../shared/components/ScrollArea";
import Typography from "../../../shared/components/Typography";
import {useBackButton} from "../../../shared/hooks/useBackButton";
import {useTranslation} from "../../../shared/i18n/useTranslation";

/** The frame of a step: dots, two lines, its content, and its `buttons` pinned below. */
export default function StepPage({step, steps, values, onBack, buttons, children}) {
  const {t} = useTranslation();
  useBackButton(onBack);

  return (
    <View className="flex-1 bg-page">
      <SafeAreaView style={{flex: 1}}>
        <View className="mt-2 flex-row items-center px-2">
          <View className="h-11 w-11">
            {onBack && <IconButton icon={ChevronLeft} label={t("common.back")} onPress={onBack} />}
          </View>
          <View aria-hidden className="mr-11 flex-1 flex-row justify-center gap-2">
            {steps.map((other) => (
              <View
                key={other}
                className={`h-2 rounded-full ${other === step ? "w-6 bg-accent" : "w-2 bg-fill"}`}
              />
            ))}
          </View>
        </View>
        <ScrollArea>
          <View className="gap-2">
            <Typography variant="title" role="heading" className="text-center">
              {t(`onboarding.steps.${step}.title`)}
            </Typography>
            <Typography tone="secondary" className="text-center">
              {t(`onboarding.steps.${step}.message`, values)}
            </Typography>
          </View>
          {children}
        </ScrollArea>
        <View className="gap-1 px-5 py-3">{buttons}</View>
      </SafeAreaView>
    </View>
  );
}
