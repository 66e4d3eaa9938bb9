import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-qr-code";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";

const SIZES = { small: 132, large: 198 };
const ROOM_FOR_LARGE = 700;
// Scanners need four blank modules on each side, and the shortest link takes 25 across.
const QUIET_ZONE = 4 / 25;

/** A link as a QR code, dark on paper. */
export default function QrCode({ link, label }) {
  const { height } = useWindowDimensions();
  const size = height < ROOM_FOR_LARGE ? SIZES.small : SIZES.large;
  const padding = Math.ceil(size * QUIET_ZONE);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, { padding }]}
    >
      <QRCode
        value={link}
        size={size}
        level="M"
        bgColor={COLORS.brightText}
        fgColor={COLORS.textOnBright}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: "center",
    backgroundColor: COLORS.brightText,
    borderRadius: CORNERS.control,
  },
});
