import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { TOUCH_TARGET } from "../../constants/spacing";
import { useMe, useOthers, useTraces } from "../../hooks/shared/useCampers";
import { openSheet } from "../../stores/navigation/navigationStore";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";

function Count(props) {
  return (
    <Words kind="tag" numberOfLines={1} allowFontScaling={false} {...props} />
  );
}

/** The camp's name over how many are working there, and how many have been today. It opens everyone as a list. */
export default function Company({ campName, style, children }) {
  const everyone = [useMe(), ...useOthers()];
  const count = `${everyone.filter(({ state }) => state === "focus").length} working`;
  const todayCount = everyone.length + useTraces().length;
  const today = todayCount > 1 && `${todayCount} here today`;
  return (
    <Touchable
      label={[campName, count, today].filter(Boolean).join(", ")}
      onPress={() => openSheet("Campers")}
      style={[style, styles.growing]}
    >
      {children}
      <View style={styles.counts}>
        <Count testID="working-count" color={COLORS.goal}>
          {count}
        </Count>
        {today && <Count testID="today-count">{` · ${today}`}</Count>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  growing: { height: "auto", minHeight: TOUCH_TARGET },
  counts: { flexDirection: "row", flexWrap: "wrap" },
});
