import { StyleSheet } from "react-native";

import Icon from "../../ui/Icon";
import Words from "../../ui/Words";
import GlassPill from "./pixels/GlassPill";

/** A few words over the scenery, or with none, only their icon. */
export default function Chip({ icon, color, children, ...props }) {
  return (
    <GlassPill isRound={!children} {...props}>
      <Icon name={icon} size={16} color={color} />
      {children && (
        <Words
          kind="tag"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.words}
        >
          {children}
        </Words>
      )}
    </GlassPill>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
