import { StyleSheet, View } from "react-native";

import { COLORS } from "../../../constants/colors";
import { CORNERS } from "../../../constants/corners";
import { SPACING } from "../../../constants/spacing";
import { useTimeOfDay } from "../../../hooks/shared/useTimeOfDay";
import Card from "../../../ui/Card";
import Icon from "../../../ui/Icon";
import Touchable from "../../../ui/Touchable";
import Words from "../../../ui/Words";
import { formatProgress } from "../../../utils/format";
import PortraitTile from "../pictures/PortraitTile";

function Portrait({ footprint, onOpen }) {
  const tile = <PortraitTile member={footprint} />;
  if (!onOpen) return <View style={styles.seeThrough}>{tile}</View>;
  return (
    <Touchable
      label={`More about ${footprint.displayName}`}
      onPress={() => onOpen(footprint)}
      style={styles.opener}
    >
      {tile}
      <View style={styles.more}>
        <Icon name="ellipsis-horizontal" size={14} />
      </View>
    </Touchable>
  );
}

/**
 * How a footprint is drawn: its line, then whose it is. `look` is own or preview.
 * A `button` fills the card and leaves room for its mark on the right. With
 * `onOpen` the portrait is a button too. `children` go underneath.
 */
export default function FootprintCard({
  footprint,
  look,
  wordsId,
  button,
  onOpen,
  testID,
  children,
}) {
  const timeOfDay = useTimeOfDay();
  const { displayName, comment, minutesThatDay, goalMinutes, createdAt } =
    footprint;
  const time = createdAt ? timeOfDay(Date.parse(createdAt)) : "now";
  return (
    <Card testID={testID} style={[styles.card, styles[look]]}>
      <View style={styles.line}>
        <Portrait footprint={footprint} onOpen={onOpen} />
        <View
          accessible
          id={wordsId}
          style={[styles.words, button && styles.besideMark]}
        >
          <Words color={COLORS.brightText}>{comment}</Words>
          <View style={styles.facts}>
            <Words
              kind="caption"
              color={look ? COLORS.fire : COLORS.focus}
              style={styles.name}
            >
              {look === "own" ? `${displayName} · you` : displayName}
            </Words>
            <Words kind="caption">{`${formatProgress(minutesThatDay, goalMinutes)} · ${time}`}</Words>
          </View>
        </View>
        {button}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: COLORS.clear, borderWidth: 1, gap: 0, padding: 0 },
  own: { borderColor: COLORS.fire },
  preview: {
    backgroundColor: COLORS.clear,
    borderColor: COLORS.fire,
    borderStyle: "dashed",
  },
  line: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING.medium,
    padding: SPACING.medium,
  },
  seeThrough: { pointerEvents: "none" },
  opener: { zIndex: 1 },
  more: {
    backgroundColor: COLORS.sheet,
    borderRadius: CORNERS.round,
    bottom: -SPACING.tight,
    paddingHorizontal: SPACING.tight,
    position: "absolute",
    right: -SPACING.tight,
  },
  words: { flex: 1, gap: SPACING.hair },
  besideMark: { marginRight: SPACING.wide + SPACING.tight },
  facts: { columnGap: SPACING.small, flexDirection: "row", flexWrap: "wrap" },
  name: { fontWeight: "600" },
});
