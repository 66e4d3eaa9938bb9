import { StyleSheet, View } from "react-native";

import { firstFrameColors } from "../../constants/sky";
import { useSky } from "../../hooks/SceneScreen/useSky";

/** Flat sky and grass for the moment before the scenery has loaded. */
export default function PlainGround({ horizon }) {
  const { isKnown, ...time } = useSky();
  if (!isKnown) return null;
  const { sky, grass } = firstFrameColors(time);
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: grass }]}>
      <View style={{ height: horizon, backgroundColor: sky }} />
    </View>
  );
}
