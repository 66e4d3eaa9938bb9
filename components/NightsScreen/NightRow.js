import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import { SPACING } from "../../constants/spacing";
import { calendarDay } from "../../rules/time/calendar";
import { formatDate } from "../../rules/time/dateWords";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";
import { describeNight, describeSparks } from "../../utils/nights";
import AnimalPortrait from "../shared/pictures/AnimalPortrait";

const MOST_FOLDED = 3;

function Sparks({ sparks, isUnfolded, onUnfold }) {
  const isFolded = !isUnfolded && sparks.length > MOST_FOLDED;
  const words = describeSparks(
    isFolded ? sparks.slice(0, MOST_FOLDED) : sparks,
    isFolded,
  );
  const Body = isFolded ? Touchable : View;
  return (
    <Body
      style={styles.sparks}
      {...(isFolded && { label: `${words}. Show everyone`, onPress: onUnfold })}
    >
      <View aria-hidden style={styles.animals}>
        {sparks.slice(0, MOST_FOLDED).map(({ userId, animal }) => (
          <AnimalPortrait key={userId} animal={animal} size={24} />
        ))}
      </View>
      <Words kind="small" color={COLORS.fire} style={styles.names}>
        {words}
        {isFolded && (
          <Words kind="small" color={COLORS.focus}>
            {" "}
            Show everyone
          </Words>
        )}
      </Words>
    </Body>
  );
}

/** One line of the diary, with its date in the margin. */
export default function NightRow({ log, isLast, ...folding }) {
  return (
    <View testID="night" style={[styles.row, isLast && styles.last]}>
      <View
        accessible
        role="img"
        aria-label={formatDate(log.date, "longDay")}
        style={styles.date}
      >
        <Words
          kind="title"
          role={undefined}
          aria-level={undefined}
          color={COLORS.night}
        >
          {calendarDay(log.date).date()}
        </Words>
        <Words kind="caption">{formatDate(log.date, "weekday")}</Words>
      </View>
      <View style={styles.words}>
        <Words selectable color={COLORS.brightText} style={styles.line}>
          {log.comment}
        </Words>
        <Words kind="small">{describeNight(log)}</Words>
        {log.sparks?.length > 0 && <Sparks sparks={log.sparks} {...folding} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: COLORS.card,
    borderTopColor: COLORS.sheet,
    borderTopWidth: 1,
    flexDirection: "row",
    gap: SPACING.medium,
    padding: SPACING.medium,
  },
  last: {
    borderBottomLeftRadius: CORNERS.card,
    borderBottomRightRadius: CORNERS.card,
  },
  date: { alignItems: "center", minWidth: SPACING.wide },
  words: { flex: 1, gap: SPACING.hair, paddingTop: SPACING.hair },
  line: { fontSize: 18, lineHeight: 24 },
  sparks: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.small,
    paddingTop: SPACING.tight,
  },
  animals: { flexDirection: "row" },
  names: { flexBasis: 160, flexGrow: 1, flexShrink: 1 },
});
