import { StyleSheet, View } from "react-native";

import { COLORS } from "../../../constants/colors";
import { CORNERS } from "../../../constants/corners";
import { scarfOf } from "../../../rules/account/scarves";
import AnimalPortrait from "./AnimalPortrait";

/** A member's portrait on a tile. It is crisp at multiples of 24. */
export default function PortraitTile({ member, size = 48 }) {
  return (
    <View aria-hidden style={styles.tile}>
      <AnimalPortrait
        animal={member.animal}
        scarf={scarfOf(member)}
        size={size}
      />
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
