import { StyleSheet } from "react-native";

import { CORNERS } from "../constants/corners";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A round button that shows only an icon. */
export default function GlyphButton({ icon, color, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: CORNERS.round,
    justifyContent: "center",
  },
});
