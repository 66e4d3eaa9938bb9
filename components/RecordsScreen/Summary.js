import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { summaryOf } from "../../rules/records/records";
import Card from "../../ui/Card";
import GlyphButton from "../../ui/GlyphButton";
import Icon from "../../ui/Icon";
import Words from "../../ui/Words";
import { formatHoursAndMinutes } from "../../utils/format";

// It has a heading's look, but not its role.
function Figure({ label, testID, children }) {
  return (
    <View style={styles.figure}>
      <Words kind="caption">{label}</Words>
      <Words
        kind="heading"
        role={undefined}
        aria-level={undefined}
        testID={testID}
      >
        {children}
      </Words>
    </View>
  );
}

function Verdict({ range, summary }) {
  const { reached, focusMinutes, goalMinutes, averageGoal } = summary;
  const shortfall = formatHoursAndMinutes(goalMinutes - focusMinutes);
  const color = reached ? COLORS.goal : COLORS.text;
  return (
    <View style={styles.verdict}>
      <Icon
        name={reached ? "checkmark-circle" : "ellipse-outline"}
        color={color}
      />
      <View style={styles.words}>
        <Words kind="strong" color={color} testID={`${range}-status`}>
          {reached ? "Reached" : `Not reached: ${shortfall} short`}
        </Words>
        {range === "week" && (
          <Words kind="caption">
            {`A week needs an average of ${formatHoursAndMinutes(averageGoal)} a day, whichever days you miss.`}
          </Words>
        )}
      </View>
    </View>
  );
}

/** The figures of the one subject that Records is narrowed to, and the way back to all. */
export function SubjectSummary({ days, subjects: { only, listed, widen } }) {
  const { dayCount } = summaryOf(days);
  return (
    <Card>
      <View style={styles.figures}>
        <Figure label="Focus" testID="period-total">
          {formatHoursAndMinutes(only.minutes)}
        </Figure>
        {days.length > 1 && (
          <Figure label="Daily average" testID="period-average">
            {formatHoursAndMinutes(Math.floor(only.minutes / dayCount))}
          </Figure>
        )}
        <Figure label="Sessions">{listed.length}</Figure>
      </View>
      <View style={styles.verdict}>
        <Icon name="funnel" color={COLORS.focus} />
        <Words kind="strong" aria-live="polite" style={styles.words}>
          {only.name ? `Only ${only.name}` : "Only without a subject"}
        </Words>
        <GlyphButton label="Show all subjects" icon="close" onPress={widen} />
      </View>
    </Card>
  );
}

export default function Summary({ range, days, sessionCount }) {
  const summary = summaryOf(days);
  const hasVerdict = range !== "month";
  return (
    <Card tone={hasVerdict && summary.reached ? "goal" : "focus"}>
      <View style={styles.figures}>
        <Figure label="Focus" testID="period-total">
          {formatHoursAndMinutes(summary.focusMinutes)}
        </Figure>
        {range === "day" ? (
          <>
            <Figure label="Goal">
              {formatHoursAndMinutes(summary.goalMinutes)}
            </Figure>
            <Figure label="Sessions">{sessionCount}</Figure>
          </>
        ) : (
          <>
            <Figure label="Daily average" testID="period-average">
              {formatHoursAndMinutes(summary.averageMinutes)}
            </Figure>
            <Figure label="Days met">
              {`${summary.reachedCount} of ${summary.dayCount}`}
            </Figure>
          </>
        )}
      </View>
      {hasVerdict && <Verdict range={range} summary={summary} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    columnGap: SPACING.medium,
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.small,
  },
  figure: { flexGrow: 1 },
  verdict: {
    alignItems: "center",
    borderTopColor: COLORS.veil,
    borderTopWidth: 1,
    flexDirection: "row",
    gap: SPACING.small,
    paddingTop: SPACING.medium,
  },
  words: { flex: 1, minWidth: 0 },
});
