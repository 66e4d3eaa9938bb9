import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { starsOf } from "../../utils/nights";

const HEIGHT = 44;
const PIXEL = 2;

function Star({ across, height, wasSparked }) {
  const backgroundColor = wasSparked ? COLORS.fire : COLORS.night;
  const size = (wasSparked ? 5 : 3) * PIXEL;
  const place = {
    left: `${across * 100}%`,
    top: Math.round((1 - height) * HEIGHT),
  };
  return (
    <View style={[styles.star, place]}>
      <View style={[styles.ray, { backgroundColor, width: size }]} />
      <View style={[styles.ray, { backgroundColor, height: size }]} />
    </View>
  );
}

/** A star for each night: further right the later, higher the longer, and amber if it got a spark. The rows say the same in words. */
export default function MonthSky({ nights }) {
  return (
    <View aria-hidden style={styles.sky}>
      {starsOf(nights).map((star) => (
        <Star key={star.date} {...star} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { height: HEIGHT, marginHorizontal: PIXEL * 2 },
  star: {
    alignItems: "center",
    height: 0,
    justifyContent: "center",
    position: "absolute",
    width: 0,
  },
  ray: { height: PIXEL, position: "absolute", width: PIXEL },
});
