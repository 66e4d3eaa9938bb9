import { Text } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { useLabelScale } from "../../hooks/RecordsScreen/useLabelScale";

export default function AxisLabel({ isChosen, ...props }) {
  return (
    <Text
      fill={isChosen ? COLORS.text : COLORS.hintText}
      fontFamily="sans-serif"
      fontSize={11 * useLabelScale()}
      {...props}
    />
  );
}
