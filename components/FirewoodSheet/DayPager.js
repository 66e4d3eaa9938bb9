import { StyleSheet, View } from "react-native";

import { SPACING, TOUCH_TARGET } from "../../constants/spacing";
import GlyphButton from "../../ui/GlyphButton";
import Words from "../../ui/Words";
import { nameOfDay } from "../../utils/dayNames";

const UNBROKEN_SPACE = "\u00a0";

/** Names the day whose footprints are shown, and leads to the others if there are any. */
export default function DayPager({
  date,
  today,
  earlierDate,
  laterDate,
  onChoose,
}) {
  return (
    <View style={styles.line}>
      <Words kind="heading" aria-live="polite" style={styles.title}>
        {`Footprints · ${nameOfDay(date, today).replaceAll(" ", UNBROKEN_SPACE)}`}
      </Words>
      {Boolean(earlierDate || laterDate) && (
        <>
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
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: "center",
    flexDirection: "row",
    marginRight: -SPACING.medium,
    minHeight: TOUCH_TARGET,
  },
  title: { flex: 1 },
});
