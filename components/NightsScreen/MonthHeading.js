import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import { SPACING } from "../../constants/spacing";
import { formatDate } from "../../rules/time/dateWords";
import { formatHoursAndMinutes } from "../../rules/time/durations";
import Words from "../../ui/Words";
import { formatCount } from "../../utils/format";
import MonthSky from "./MonthSky";

/** The top of a month's page. Over search results it `isPlain`, as they aren't the whole month. */
export default function MonthHeading({ month, nights, minutes, isPlain }) {
  return (
    <View style={styles.gap}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Words kind="heading">
            {formatDate(`${month}-01`, "monthWithYear")}
          </Words>
          {!isPlain && (
            <Words kind="small" color={COLORS.night}>
              {formatCount(nights.length, "night")} ·{" "}
              {formatHoursAndMinutes(minutes)}
            </Words>
          )}
        </View>
        {!isPlain && <MonthSky nights={nights} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { paddingTop: SPACING.large },
  top: {
    backgroundColor: COLORS.nightCard,
    borderTopLeftRadius: CORNERS.card,
    borderTopRightRadius: CORNERS.card,
    gap: SPACING.medium,
    padding: SPACING.large,
  },
  words: {
    alignItems: "baseline",
    columnGap: SPACING.medium,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
