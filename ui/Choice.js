import { StyleSheet, View } from "react-native";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import { SPACING } from "../constants/spacing";
import Touchable from "./Touchable";
import Words from "./Words";

/** One of a few `options`, each { value, label }, side by side. */
export default function Choice({ label, options, value, onChange }) {
  return (
    <View role="group" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            isChosen={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Words
              kind="small"
              isCentered
              color={isChosen ? COLORS.textOnBright : COLORS.text}
              style={styles.text}
            >
              {option.label}
            </Words>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: COLORS.card,
    borderRadius: CORNERS.control,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  option: {
    borderRadius: CORNERS.control,
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.tight,
    paddingVertical: SPACING.small,
  },
  chosen: { backgroundColor: COLORS.focus },
  text: { fontWeight: "600" },
});
