import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { useAmbientSound } from "../../hooks/SceneScreen/useAmbientSound";
import Touchable from "../../ui/Touchable";
import GlassPill from "./pixels/GlassPill";
import { Glyph } from "./pixels/shapes";

/** Turns the scene's sounds on and off. They play only while this is mounted. */
export default function SoundToggle() {
  const { isOn, toggle } = useAmbientSound();
  return (
    <Touchable
      label="Ambient sound"
      isChosen={isOn}
      secondTap="ignored"
      onPress={toggle}
      style={styles.target}
    >
      <GlassPill isRound color={COLORS.pane}>
        <Glyph
          name={isOn ? "sound" : "silence"}
          color={isOn ? COLORS.paleGoal : COLORS.brightText}
        />
      </GlassPill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: "center", justifyContent: "center" },
});
