import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import Card from "../../ui/Card";
import Words from "../../ui/Words";
import { nameOfDay } from "../../utils/dayNames";
import { describeNight } from "../../utils/nights";
import FirePicture from "../shared/pictures/FirePicture";

/** A line from a year or a month ago, brought back to the top. */
export default function Memory({ unit, log, today }) {
  return (
    <Card tone="night" testID="memory" style={styles.card}>
      <FirePicture level={2} size={48} />
      <View style={styles.words}>
        <Words kind="tag" color={COLORS.fire}>
          A {unit} ago
        </Words>
        <Words kind="strong">“{log.comment}”</Words>
        <Words kind="small">{nameOfDay(log.date, today)}</Words>
        <Words kind="small">{describeNight(log)}</Words>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row" },
  words: { flex: 1, gap: SPACING.hair },
});
