import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import { SPACING } from "../../constants/spacing";
import Words from "../../ui/Words";

/** Each of the `keys` is a `label` with the `fill` of a square or the `stroke` of a line. */
export default function Legend({ keys }) {
  return (
    <View aria-hidden style={styles.legend}>
      {keys.map(({ label, ...paint }) => (
        <View key={label} style={styles.key}>
          <Svg width={paint.stroke ? 18 : 10} height={10}>
            {paint.stroke ? (
              <Line x2={18} y1={5} y2={5} {...paint} />
            ) : (
              <Rect width={10} height={10} {...paint} />
            )}
          </Svg>
          <Words kind="caption">{label}</Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: SPACING.medium,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
  key: { alignItems: "center", flexDirection: "row", gap: SPACING.tight },
});
