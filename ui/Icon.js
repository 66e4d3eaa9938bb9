import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";

import { COLORS } from "../constants/colors";

/** An Ionicon as decoration: its neighbour or its button carries the name. */
export default function Icon({ name, size = 22, color = COLORS.text }) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons
        name={name}
        size={size}
        color={color}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
