import { StyleSheet, View } from "react-native";

import { COLORS } from "../../../constants/colors";
import { CORNERS } from "../../../constants/corners";
import { SPACING } from "../../../constants/spacing";
import Touchable from "../../../ui/Touchable";
import Words from "../../../ui/Words";
import AnimalPortrait from "../pictures/AnimalPortrait";

/**
 * A grid of your portrait with each of the `options` for one `field` of your
 * `look`, which is `{ animal, scarf }`. It is four across, or six if it `isCompact`.
 */
export default function PortraitChoice({
  label,
  field,
  options,
  nameOf,
  look,
  isCompact,
  onChange,
}) {
  return (
    <View style={styles.picker}>
      <Words
        kind="small"
        aria-hidden
      >{`${label}: ${nameOf(look[field])}`}</Words>
      <View
        role="group"
        aria-label={label}
        style={[styles.grid, isCompact && styles.compactGrid]}
      >
        {options.map((option) => (
          <Touchable
            key={option}
            label={nameOf(option)}
            isChosen={option === look[field]}
            onPress={() => onChange({ [field]: option })}
            style={[
              styles.option,
              isCompact && styles.compactOption,
              option === look[field] &&
                (isCompact ? styles.filled : styles.chosen),
            ]}
          >
            <AnimalPortrait {...look} {...{ [field]: option }} size={48} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.tight },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
  option: {
    alignItems: "center",
    backgroundColor: COLORS.veil,
    borderColor: COLORS.clear,
    borderRadius: CORNERS.control,
    borderWidth: 2,
    flexBasis: "21%",
    flexGrow: 1,
    padding: SPACING.tight,
  },
  compactGrid: {
    backgroundColor: COLORS.card,
    borderRadius: CORNERS.control,
    gap: 0,
  },
  compactOption: {
    backgroundColor: COLORS.clear,
    flexBasis: "16%",
    padding: 0,
  },
  // On a small phone the portrait would cover an edge alone.
  filled: { backgroundColor: COLORS.focus },
  chosen: { backgroundColor: COLORS.line, borderColor: COLORS.focus },
});
