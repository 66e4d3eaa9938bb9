import { Text } from "react-native-svg";

import { COLORS } from "../../constants/colors";

export default function AxisLabel({ isChosen, ...props }) {
  return (
    <Text
      fill={isChosen ? COLORS.text : COLORS.hintText}
      fontFamily="sans-serif"
      fontSize={11}
      {...props}
    />
  );
}
