import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import { SPACING } from "../../constants/spacing";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";
import AnimalPortrait from "../shared/pictures/AnimalPortrait";

/** A grid of your portrait with each of the `options` for one `field` of your `look`, which is `{ animal, scarf }`. */
export default function PortraitChoice({
  label,
  field,
  options,
  nameOf,
  look,
  onChange,
}) {
  return (
    <View style={styles.picker}>
      <Words
        kind="small"
        aria-hidden
      >{`${label}: ${nameOf(look[field])}`}</Words>
      <View role="group" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option}
            label={nameOf(option)}
            isChosen={option === look[field]}
            onPress={() => onChange({ [field]: option })}
            style={[styles.option, option === look[field] && styles.chosen]}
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
  chosen: { backgroundColor: COLORS.line, borderColor: COLORS.focus },
});
