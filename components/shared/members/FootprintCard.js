import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../../constants/colors";
import { SPACING } from "../../../constants/spacing";
import { useTimeOfDay } from "../../../hooks/shared/useTimeOfDay";
import Card from "../../../ui/Card";
import Pill from "../../../ui/Pill";
import Touchable from "../../../ui/Touchable";
import Words from "../../../ui/Words";
import PortraitTile from "../pictures/PortraitTile";

/** A footprint. One without `createdAt` is a preview, and one without a comment shows a blank. */
export default memo(function FootprintCard({
  footprint,
  isOwn,
  onPress,
  testID,
}) {
  const timeOfDay = useTimeOfDay();
  const { displayName, comment, minutesThatDay, goalMinutes, createdAt } =
    footprint;
  const time = createdAt ? timeOfDay(Date.parse(createdAt)) : "now";
  const Body = onPress ? Touchable : View;
  const minutes = `${minutesThatDay} / ${goalMinutes} min`;
  // Voice control finds a button by the words on it.
  const label = `${displayName}: ${comment}. ${minutes}, ${time}`;
  return (
    <Card tone={isOwn ? "fire" : "focus"} testID={testID}>
      <Body
        style={styles.body}
        {...(onPress && { label, onPress: () => onPress(footprint) })}
      >
        <PortraitTile member={footprint} />
        <View style={styles.words}>
          <Words kind="strong">{displayName}</Words>
          <Words color={comment ? COLORS.text : COLORS.quietText}>
            {comment || "…"}
          </Words>
          <View style={styles.facts}>
            <Pill tone={isOwn ? "fire" : "goal"}>{minutes}</Pill>
            <Words kind="caption">{time}</Words>
          </View>
        </View>
      </Body>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { alignItems: "flex-start", flexDirection: "row", gap: SPACING.medium },
  words: { flex: 1, gap: SPACING.hair },
  facts: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.small,
    paddingTop: SPACING.hair,
  },
});
