import { StyleSheet, View } from "react-native";

import { COLORS } from "../../../constants/colors";
import { CORNERS } from "../../../constants/corners";
import { SPACING } from "../../../constants/spacing";
import Touchable from "../../../ui/Touchable";
import Words from "../../../ui/Words";
import AnimalPortrait from "../pictures/AnimalPortrait";

/**
 * Two rows of your portrait with each of the `options` for one `field` of your
 * `look`, which is `{ animal, scarf }`.
 */
export default function PortraitChoice({
  label,
  field,
  options,
  nameOf,
  look,
  onChange,
}) {
  const flexBasis = `${Math.floor(200 / options.length)}%`;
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
            style={[
              styles.option,
              { flexBasis },
              option === look[field] && styles.chosen,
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
  grid: {
    backgroundColor: COLORS.card,
    borderRadius: CORNERS.control,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  option: {
    alignItems: "center",
    borderRadius: CORNERS.control,
    flexGrow: 1,
    paddingVertical: SPACING.hair,
  },
  chosen: { backgroundColor: COLORS.focus },
});
