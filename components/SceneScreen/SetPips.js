import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { usePips } from "../../hooks/SceneScreen/usePips";
import { useActivityStore } from "../../stores/presence/activityStore";
import { describeSet } from "../../utils/setWords";

function lookOf(index, { done, isFocusing }) {
  if (index < done) return styles.done;
  return index === done && isFocusing ? styles.present : styles.toCome;
}

/** A pip for each session of the set, at the head of the dial. With no set under way there are none. */
export default function SetPips({ dialSize }) {
  const pips = usePips();
  // A new set's pips come a moment after the tap, which needn't wait for them.
  const hasSession = useActivityStore((activity) => activity.hasSession);
  if (pips.size === 0 || (pips.done === 0 && !hasSession)) return null;
  const side = Math.round(dialSize / (pips.size > 5 ? 32 : 24));
  const shape = { width: side, height: side, borderWidth: side > 6 ? 2 : 1 };
  return (
    <View
      role="img"
      aria-label={describeSet(pips)}
      accessible
      testID="set-pips"
      style={[styles.row, { top: dialSize * 0.14, gap: side / 2 }]}
    >
      {Array.from({ length: pips.size }, (_, index) => (
        <View key={index} style={[shape, lookOf(index, pips)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", position: "absolute" },
  done: { backgroundColor: COLORS.goal, borderColor: COLORS.goal },
  present: { borderColor: COLORS.focus },
  toCome: { backgroundColor: COLORS.unlit, borderColor: COLORS.clear },
});
