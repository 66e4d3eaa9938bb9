import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { daysSince, summaryOf } from "../../rules/records/records";
import { formatHoursAndMinutes } from "../../rules/time/durations";
import Card from "../../ui/Card";
import GlyphButton from "../../ui/GlyphButton";
import Icon from "../../ui/Icon";
import Words from "../../ui/Words";
import { verdictOn } from "../../utils/records/verdict";
import Figures, { Figure } from "./Figures";

function Verdict({ range, verdict: { reached, words, note } }) {
  const color = reached ? COLORS.goal : COLORS.text;
  return (
    <View style={styles.verdict}>
      <Icon
        name={reached ? "checkmark-circle" : "ellipse-outline"}
        color={color}
      />
      <View style={styles.words}>
        <Words kind="strong" color={color} testID={`${range}-status`}>
          {words}
        </Words>
        {note && <Words kind="caption">{note}</Words>}
      </View>
    </View>
  );
}

/** The figures of the one subject that Records is narrowed to, and the way back to all. */
export function SubjectSummary({
  days,
  began,
  subjects: { only, listed, widen },
}) {
  const { dayCount } = summaryOf(daysSince(began, days));
  return (
    <Card>
      <Figures>
        <Figure label="Focus" testID="period-total">
          {formatHoursAndMinutes(only.minutes)}
        </Figure>
        {days.length > 1 && (
          <Figure label="Daily average" testID="period-average">
            {formatHoursAndMinutes(Math.floor(only.minutes / dayCount))}
          </Figure>
        )}
        <Figure label="Sessions">{listed.length}</Figure>
      </Figures>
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

export default function Summary({ range, days, began, sessionCount }) {
  const summary = summaryOf(daysSince(began, days));
  const verdict = verdictOn(range, days, began);
  return (
    <Card tone={verdict?.reached ? "goal" : "focus"}>
      <Figures>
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
      </Figures>
      {verdict && <Verdict range={range} verdict={verdict} />}
    </Card>
  );
}

const styles = StyleSheet.create({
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
