import { StyleSheet, View } from "react-native";
import QRCode from "react-qr-code";

import { COLORS } from "../constants/colors";
import { CORNERS } from "../constants/corners";

const SIZE = 198;
// Scanners need four blank modules on each side, and the shortest link takes 25 across.
const QUIET_ZONE = Math.ceil((4 * SIZE) / 25);

/** A link as a QR code, dark on paper. */
export default function QrCode({ link, label }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <QRCode
        value={link}
        size={SIZE}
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
    padding: QUIET_ZONE,
  },
});
