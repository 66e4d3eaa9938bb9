import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { useDial } from "../../hooks/SceneScreen/useDial";

const PIPS = Array.from({ length: 40 }, (_, index) => index);

const Pip = memo(function Pip({ index, dialSize, color }) {
  const size = dialSize > 190 ? 6 : 4;
  const angle = (index / PIPS.length) * 2 * Math.PI;
  const centre = (dialSize - size) / 2;
  const radius = centre - size - 1;
  const left = Math.round(centre + radius * Math.sin(angle));
  const top = Math.round(centre - radius * Math.cos(angle));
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
  const litCount = useDial(({ phase, progress }) =>
    phase === "ready" ? 0 : Math.floor(progress * PIPS.length) + 1,
  );
  return PIPS.map((index) => (
    <Pip
      key={index}
      index={index}
      dialSize={size}
      color={index < litCount ? color : COLORS.unlit}
    />
  ));
}

const styles = StyleSheet.create({ pip: { position: "absolute" } });
