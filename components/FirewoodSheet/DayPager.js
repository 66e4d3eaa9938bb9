import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import { SPACING } from "../../constants/spacing";
import { addDays, calendarDay } from "../../rules/time/calendar";
import GlyphButton from "../../ui/GlyphButton";
import Icon from "../../ui/Icon";
import Words from "../../ui/Words";
import { nameOfDay } from "../../utils/dayNames";

const UNBROKEN_SPACE = "\u00a0";
const WEEK = [-6, -5, -4, -3, -2, -1, 0];

/** The seven days around a date, with a paw on those when you added a log. */
function OwnWeek({ date, today, myDates }) {
  const weeksBack = Math.floor(
    calendarDay(today).diff(calendarDay(date), "day") / 7,
  );
  const days = WEEK.map((offset) => addDays(today, offset - weeksBack * 7));
  const own = days.filter((day) => myDates.includes(day));
  const spoken =
    own.map((day) => nameOfDay(day, today)).join(", ") ||
    "none of these seven days";
  return (
    <View
      accessible
      role="img"
      aria-label={`You added a log on: ${spoken}`}
      style={styles.week}
    >
      {days.map((day) => (
        <View
          key={day}
          style={[
            styles.day,
            own.includes(day) && styles.ownDay,
            day === date && styles.shownDay,
          ]}
        >
          <Words kind="caption" maxFontSizeMultiplier={1.3}>
            {calendarDay(day).format("dd")}
          </Words>
          <Icon
            name="paw"
            size={16}
            color={own.includes(day) ? COLORS.fire : COLORS.veil}
          />
        </View>
      ))}
    </View>
  );
}

export default function DayPager({
  date,
  today,
  earlierDate,
  laterDate,
  myDates,
  onChoose,
}) {
  return (
    <View style={styles.pager}>
      <View style={styles.line}>
        <Words kind="heading" aria-live="polite" style={styles.title}>
          {`Footprints · ${nameOfDay(date, today).replaceAll(" ", UNBROKEN_SPACE)}`}
        </Words>
        <GlyphButton
          label="Earlier footprints"
          secondTap="counts"
          icon="chevron-back"
          isDisabled={!earlierDate}
          onPress={() => onChoose(earlierDate)}
        />
        <GlyphButton
          label="Later footprints"
          secondTap="counts"
          icon="chevron-forward"
          isDisabled={!laterDate}
          onPress={() => onChoose(laterDate)}
        />
      </View>
      <OwnWeek date={date} today={today} myDates={myDates} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { gap: SPACING.tight },
  line: { alignItems: "center", flexDirection: "row" },
  title: { flex: 1 },
  week: { flexDirection: "row", gap: SPACING.tight },
  day: {
    alignItems: "center",
    backgroundColor: COLORS.card,
    borderColor: COLORS.clear,
    borderRadius: CORNERS.small,
    borderWidth: 1,
    flex: 1,
    gap: SPACING.hair,
    paddingVertical: SPACING.tight,
  },
  ownDay: { backgroundColor: COLORS.fireCard },
  shownDay: { borderColor: COLORS.quietText },
});
