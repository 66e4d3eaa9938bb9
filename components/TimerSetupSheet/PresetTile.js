import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import { SPACING } from "../../constants/spacing";
import { presetLengths } from "../../rules/timer/timerSetup";
import { changeSetup } from "../../stores/settings/preferencesStore";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";
import { lengthsOf } from "../../utils/presetWords";

export default function PresetTile({ preset, isInUse }) {
  return (
    <Touchable
      label={`Use ${preset.label}: ${lengthsOf(preset)}`}
      isChosen={isInUse}
      onPress={() =>
        changeSetup({ mode: "remaining", ...presetLengths(preset) })
      }
      style={[styles.tile, isInUse && styles.inUse]}
    >
      <Words
        kind="strong"
        isCentered
        color={isInUse ? COLORS.textOnBright : COLORS.text}
      >
        {preset.label}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    backgroundColor: COLORS.card,
    borderRadius: CORNERS.control,
    justifyContent: "center",
    maxWidth: "100%",
    minWidth: 72,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
  },
  inUse: { backgroundColor: COLORS.focus },
});
