import { StyleSheet, useWindowDimensions, View } from "react-native";

import { wholePixels } from "../../../utils/world/layout";

/** A square of `size` points. `children(pixel)` draws art `across` pixels wide, as large as stays crisp. */
export default function PictureBox({ size, across, children }) {
  const { scale } = useWindowDimensions();
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      {children(wholePixels(size / across, scale))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center" },
});
