import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { useAmbientSound } from "../../hooks/SceneScreen/useAmbientSound";
import GlyphButton from "../../ui/GlyphButton";

/** Turns the scene's sounds on and off. They play only while this is mounted. */
export default function SoundToggle({ style }) {
  const { isOn, toggle } = useAmbientSound();
  return (
    <GlyphButton
      label="Ambient sound"
      icon={isOn ? "volume-medium" : "volume-mute"}
      color={isOn ? COLORS.goal : COLORS.text}
      isChosen={isOn}
      secondTap="ignored"
      onPress={toggle}
      style={[styles.glass, style]}
    />
  );
}

const styles = StyleSheet.create({ glass: { backgroundColor: COLORS.glass } });
