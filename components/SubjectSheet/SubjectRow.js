import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import Card from "../../ui/Card";
import Icon from "../../ui/Icon";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";

/** One line of the sheet, lower than a CardRow so that a term's subjects fit on a screen. */
export default function SubjectRow({
  text,
  label = text,
  icon,
  isChosen,
  onPress,
  children,
}) {
  return (
    <Card tone={isChosen ? "goal" : "focus"} isLine>
      <Touchable
        label={label}
        isChosen={isChosen}
        onPress={onPress}
        style={styles.choice}
      >
        <Icon
          name={icon ?? (isChosen ? "checkmark-circle" : "ellipse-outline")}
          color={isChosen ? COLORS.goal : COLORS.quietText}
        />
        <Words kind="strong" style={styles.text}>
          {text}
        </Words>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: SPACING.medium,
    padding: SPACING.small + SPACING.hair,
  },
  text: { flex: 1, minWidth: 0 },
});
