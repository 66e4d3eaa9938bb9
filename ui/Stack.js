import { View } from "react-native";

import { SPACING } from "../constants/spacing";

/** Things one above another, a step of SPACING apart. */
export default function Stack({ gap = "medium", style, children }) {
  return <View style={[{ gap: SPACING[gap] }, style]}>{children}</View>;
}
