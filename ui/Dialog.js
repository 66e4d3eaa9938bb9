import { cloneElement } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { SPACING } from "../constants/spacing";
import ButtonRow from "./ButtonRow";
import { useEscapeWhileComposing } from "./composing";
import { useReturnsToOpener } from "./focus";
import Headline from "./Headline";
import { IsInSheet } from "./IsInSheet";
import TapShield, { useShieldOnArrival } from "./TapShield";
import { useDialogTurn } from "./useDialogTurn";
import { useDismissedKeyboard } from "./useDismissedKeyboard";

// In less height, the icon would push the buttons out of view.
const ROOM_FOR_ICON = 600;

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
  const { height, fontScale } = useWindowDimensions();
  useShieldOnArrival();
  useReturnsToOpener();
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
              {/* A browser's focus begins here. On a field it would raise the keyboard, and on a button scroll past the question. */}
              <View tabIndex={-1} style={styles.question}>
                <Headline
                  kind="heading"
                  icon={height / fontScale >= ROOM_FOR_ICON && icon}
                  tone={tone}
                  title={title}
                  message={message}
                />
              </View>
              <IsInSheet value={false}>{children}</IsInSheet>
              <ButtonRow isEven>
                {buttons.map((button) =>
                  isBusy && button
                    ? cloneElement(button, { isDisabled: true })
                    : button,
                )}
              </ButtonRow>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      <TapShield />
    </Modal>
  );
}

/**
 * A centred question, shown while it is mounted. Each of its `buttons` has a key.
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
});
