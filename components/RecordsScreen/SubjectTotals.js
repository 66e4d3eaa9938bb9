import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import { SPACING } from "../../constants/spacing";
import { formatHoursAndMinutes } from "../../rules/time/durations";
import Button from "../../ui/Button";
import Card from "../../ui/Card";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";

const ROWS_AT_FIRST = 6;

function Total({ share, longest, isChosen, onPress }) {
  const name = share.name ?? "No subject";
  const length = formatHoursAndMinutes(share.minutes);
  return (
    <Touchable
      testID="subject-total"
      label={`Only ${name}: ${length}`}
      isChosen={isChosen}
      onPress={onPress}
      style={[styles.row, isChosen && styles.chosen]}
    >
      <View style={styles.line}>
        <Words numberOfLines={2} style={styles.name}>
          {name}
        </Words>
        <Words kind="strong">{length}</Words>
      </View>
      <View
        style={[
          styles.bar,
          !share.name && styles.quietBar,
          { width: `${(100 * share.time) / longest}%` },
        ]}
      />
    </Touchable>
  );
}

/** The period's time by subject. A tap narrows Records to one, and another widens it again. */
export default function SubjectTotals({ subjects }) {
  const { shares, only, narrowTo, widen } = subjects;
  const [showsAll, setShowsAll] = useState(false);
  if (!shares.some(({ name }) => name)) return null;
  const longest = Math.max(...shares.map(({ time }) => time));
  const shown = shares.filter(
    (share, place) => showsAll || place < ROWS_AT_FIRST || share === only,
  );
  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <Words kind="strong" role="heading" aria-level={2}>
          By subject
        </Words>
        <Words kind="small">Tap one to see only its time.</Words>
      </View>
      {shown.map((share) => (
        <Total
          key={share.name ?? ""}
          share={share}
          longest={longest}
          isChosen={share === only}
          onPress={() => (share === only ? widen() : narrowTo(share.name))}
        />
      ))}
      {shown.length < shares.length && (
        <Button
          label={`Show ${shares.length - shown.length} more`}
          look="link"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.tight },
  title: { padding: SPACING.small, paddingBottom: SPACING.tight },
  row: {
    borderRadius: CORNERS.control,
    gap: SPACING.tight,
    padding: SPACING.small,
  },
  chosen: { backgroundColor: COLORS.veil },
  line: { flexDirection: "row", gap: SPACING.medium },
  name: { flex: 1 },
  bar: {
    backgroundColor: COLORS.focus,
    borderRadius: CORNERS.round,
    height: 6,
    minWidth: 6,
  },
  quietBar: { backgroundColor: COLORS.hintText },
});
