import Animated from "react-native-reanimated";

/** A view that is shifted on the beat. A phone needs no warning of that. */
export default function Moving({ style, children }) {
  return <Animated.View style={style}>{children}</Animated.View>;
}
