import { memo, use } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { useDial } from "../../hooks/SceneScreen/useDial";
import { ArtPixel } from "./pixels/ArtPixel";

const PIPS = Array.from({ length: 40 }, (_, index) => index);
// A dial of fewer art pixels has no room for pips of two.
const FINE_DIAL = 62;

const Pip = memo(function Pip({ index, dialSize, pixel, color }) {
  const across = Math.round(dialSize / pixel);
  const side = across >= FINE_DIAL ? 2 : 1;
  const angle = (index / PIPS.length) * 2 * Math.PI;
  const centre = (across - side) / 2;
  const radius = centre - 2.4;
  const left = Math.round(centre + radius * Math.sin(angle)) * pixel;
  const top = Math.round(centre - radius * Math.cos(angle)) * pixel;
  const size = side * pixel;
  return (
    <View
      style={[
        styles.pip,
        { left, top, width: size, height: size, backgroundColor: color },
      ]}
    />
  );
});

export default function DialRing({ size, color }) {
  const pixel = use(ArtPixel);
  const litCount = useDial(({ phase, progress }) =>
    phase === "ready" ? 0 : Math.floor(progress * PIPS.length) + 1,
  );
  return PIPS.map((index) => (
    <Pip
      key={index}
      index={index}
      dialSize={size}
      pixel={pixel}
      color={index < litCount ? color : COLORS.unlit}
    />
  ));
}

const styles = StyleSheet.create({ pip: { position: "absolute" } });
