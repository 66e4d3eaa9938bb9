import { cloneElement } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { SPACING } from "../constants/spacing";
import { useEscapeWhileComposing } from "./composing";
import Headline from "./Headline";
import { IsInSheet } from "./IsInSheet";
import TapShield, { useShieldOnArrival } from "./TapShield";
import { useDialogTurn } from "./useDialogTurn";
import { useDismissedKeyboard } from "./useDismissedKeyboard";

function ShownDialog({
  icon,
  tone,
  title,
  message,
  buttons,
  onClose,
  children,
}) {
  const isBusy = buttons.some((button) => button?.props?.isBusy);
  const { top, bottom } = useSafeAreaInsets();
  useShieldOnArrival();
  useDismissedKeyboard();
  useEscapeWhileComposing();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={() => !isBusy && onClose?.()}
    >
      {/* On Android a modal is a window of its own, where a slider needs its own root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <ScrollView
            contentContainerStyle={[
              styles.centering,
              {
                paddingTop: top + SPACING.large,
                paddingBottom: bottom + SPACING.large,
              },
            ]}
            keyboardShouldPersistTaps="handled"
          >
            <View style={[styles.panel, isBusy && styles.held]}>
              <View style={styles.question}>
                <Headline
                  kind="heading"
                  icon={icon}
                  tone={tone}
                  title={title}
                  message={message}
                />
              </View>
              <IsInSheet value={false}>{children}</IsInSheet>
              <View style={styles.buttons}>
                {buttons.map((button, index) => (
                  <View key={index} style={styles.button}>
                    {isBusy && button
                      ? cloneElement(button, { isDisabled: true })
                      : button}
                  </View>
                ))}
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      <TapShield />
    </Modal>
  );
}

/**
 * A centred question, shown while it is mounted. `buttons` share a row equally.
 * While one is busy the dialog can't be left or changed, as a request that has
 * gone can't be called back.
 */
export default function Dialog(props) {
  return useDialogTurn() && <ShownDialog {...props} />;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: COLORS.scrim, flex: 1 },
  centering: {
    alignItems: "center",
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.large,
  },
  panel: {
    backgroundColor: COLORS.sheet,
    borderRadius: CORNERS.sheet,
    gap: SPACING.large,
    maxWidth: 380,
    padding: SPACING.large,
    width: "100%",
  },
  held: { pointerEvents: "none" },
  question: {
    alignItems: "center",
    gap: SPACING.small,
    paddingTop: SPACING.small,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
  button: { flexBasis: 120, flexGrow: 1, justifyContent: "center" },
});
