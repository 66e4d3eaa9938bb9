import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { useShownSubject } from "../../hooks/shared/useSubjects";
import { openSheet } from "../../stores/navigation/navigationStore";
import Icon from "../../ui/Icon";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";
import GlassPill from "./pixels/GlassPill";

/** The present subject, hung on the dial. With none, or where room `isTight`, it is only a small tag. */
export default function SubjectChip({ isTight }) {
  const name = useShownSubject();
  const isNamed = Boolean(name) && !isTight;
  return (
    <Touchable
      label={`Subject: ${name ?? "none"}`}
      onPress={() => openSheet("Subject")}
      style={styles.target}
    >
      <GlassPill isRound={!isNamed} color={isNamed ? undefined : COLORS.pane}>
        <Icon
          name={name ? "pricetag" : "pricetag-outline"}
          size={14}
          color={name ? COLORS.focus : COLORS.brightText}
        />
        {isNamed && (
          <Words
            kind="small"
            color={COLORS.text}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {name}
          </Words>
        )}
      </GlassPill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: "center", justifyContent: "center", maxWidth: 190 },
  name: { flexShrink: 1, fontWeight: "600" },
});
