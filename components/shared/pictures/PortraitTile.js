import { StyleSheet, View } from "react-native";

import { COLORS } from "../../../constants/colors";
import { CORNERS } from "../../../constants/corners";
import AnimalPortrait from "./AnimalPortrait";

/** An animal's portrait on a tile. It is crisp at multiples of 24. */
export default function PortraitTile({ animal, size = 48 }) {
  return (
    <View aria-hidden style={styles.tile}>
      <AnimalPortrait animal={animal} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    backgroundColor: COLORS.line,
    borderRadius: CORNERS.control,
    overflow: "hidden",
  },
});
