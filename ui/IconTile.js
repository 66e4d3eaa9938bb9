import { StyleSheet, View } from "react-native";

import { COLORS, TONES } from "../constants/colors";
import { CORNERS } from "../constants/corners";
import Icon from "./Icon";

export default function IconTile({ icon, tone = "focus" }) {
  return (
    <View style={styles.tile}>
      <Icon name={icon} color={TONES[tone].accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    backgroundColor: COLORS.veil,
    borderRadius: CORNERS.control,
    height: 40,
    justifyContent: "center",
    width: 40,
  },
});
