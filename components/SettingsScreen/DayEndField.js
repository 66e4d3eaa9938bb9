import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useTimeOfDay } from "../../hooks/shared/useTimeOfDay";
import { formatDate } from "../../rules/time/dateWords";
import { DAY_END_LIMITS } from "../../rules/time/memberDay";
import { HOUR } from "../../rules/time/units";
import {
  editProfile,
  useProfileStore,
} from "../../stores/settings/profileStore";
import { useClockStore } from "../../stores/timer/clockStore";
import GlyphButton from "../../ui/GlyphButton";
import Words from "../../ui/Words";

export default function DayEndField() {
  const timeOfDay = useTimeOfDay();
  const chosenHour = useProfileStore(({ dayEndHour }) => dayEndHour);
  const hourInForce = useClockStore(({ dayEndHour }) => dayEndHour);
  const today = useClockStore((clock) => clock.today);
  const nameOf = (hour) => (hour ? timeOfDay(hour * HOUR, "UTC") : "midnight");
  const stepBy = (hours) => () =>
    editProfile({ dayEndHour: chosenHour + hours });

  return (
    <View role="group" aria-label="My day ends at" style={styles.field}>
      <View style={styles.line}>
        <Words style={styles.label}>My day ends at</Words>
        <View style={styles.stepper}>
          <GlyphButton
            label="End my day earlier"
            icon="remove"
            secondTap="counts"
            isDisabled={chosenHour === DAY_END_LIMITS.min}
            style={styles.step}
            onPress={stepBy(-1)}
          />
          <Words
            kind="strong"
            isCentered
            aria-live="polite"
            testID="day-end"
            style={styles.hour}
          >
            {nameOf(chosenHour)}
          </Words>
          <GlyphButton
            label="End my day later"
            icon="add"
            secondTap="counts"
            isDisabled={chosenHour === DAY_END_LIMITS.max}
            style={styles.step}
            onPress={stepBy(1)}
          />
        </View>
      </View>
      <Words kind="small">
        {hourInForce === chosenHour
          ? `Focus counts for ${formatDate(today, "longWeekday")} until then. Past sessions keep their days.`
          : `This begins after the running session, whose day still ends at ${nameOf(hourInForce)}.`}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tight },
  line: {
    alignItems: "center",
    columnGap: SPACING.small,
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.tight,
  },
  label: { flexBasis: 96, flexGrow: 1 },
  stepper: { alignItems: "center", flexDirection: "row" },
  step: { backgroundColor: COLORS.veil },
  hour: { minWidth: 80 },
});
