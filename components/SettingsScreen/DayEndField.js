import { StyleSheet, View } from "react-native";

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
import Stepper from "../../ui/Stepper";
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
      <Stepper
        caption={<Words>My day ends at</Words>}
        less={{
          label: "End my day earlier",
          isDisabled: chosenHour === DAY_END_LIMITS.min,
          onPress: stepBy(-1),
        }}
        more={{
          label: "End my day later",
          isDisabled: chosenHour === DAY_END_LIMITS.max,
          onPress: stepBy(1),
        }}
      >
        <Words kind="strong" isCentered aria-live="polite" testID="day-end">
          {nameOf(chosenHour)}
        </Words>
      </Stepper>
      <Words kind="small">
        {hourInForce === chosenHour
          ? `Focus counts for ${formatDate(today, "longWeekday")} until then. Past sessions keep their days.`
          : `This begins after the running session, whose day still ends at ${nameOf(hourInForce)}.`}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.small, paddingVertical: SPACING.small },
});
