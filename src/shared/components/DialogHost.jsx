import {Modal, ScrollView, View} from "react-native";
import {useDialogs} from "../stores/dialogStore";
import Button from "./Button";
import ThemeScope from "./ThemeScope";
import Typography from "./Typography";

export default function DialogHost() {
  const dialog = useDialogs(({waiting}) => waiting[0]);
  if (!dialog) return null;
  const {title, message, actions, close} = dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => close()}
    >
      <ThemeScope>
        <View className="flex-1 items-center justify-center bg-scrim px-6 py-16">
          <View className="max-h-full w-full max-w-[360px] rounded-dialog bg-card">
            <ScrollView>
              <View className="gap-3 p-5">
                <Typography variant="title" role="heading" className="text-center">
                  {title}
                </Typography>
                {message ? (
                  <Typography tone="secondary" className="text-center">
                    {message}
                  </Typography>
                ) : null}
                <View className="mt-2 gap-2">
                  {actions.map(({label, kind, value}) => (
                    <Button key={label} label={label} kind={kind} onPress={() => close(value)} />
                  ))}
                </View>
              </View>
            </ScrollView>
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
