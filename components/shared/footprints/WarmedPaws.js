import { StyleSheet, View } from "react-native";

import { COLORS } from "../../../constants/colors";
import { SPACING } from "../../../constants/spacing";
import { useSparksOn } from "../../../hooks/shared/useSparksOn";
import Icon from "../../../ui/Icon";
import Words from "../../../ui/Words";
import { describeSparks } from "../../../utils/nights";

const NAMED_IN_BRIEF = 3;

/** Who sent a spark to a footprint of your own. With `isBrief`, only the latest are named. */
export default function WarmedPaws({ footprint, isBrief }) {
  const senders = useSparksOn(footprint);
  if (!senders?.length) return null;
  const named = isBrief ? senders.slice(-NAMED_IN_BRIEF) : senders;
  return (
    <View style={styles.line}>
      <Icon name="sparkles" size={18} color={COLORS.fire} />
      <Words kind="small" color={COLORS.paleFire} style={styles.words}>
        {`${describeSparks(named, named.length < senders.length)} at your log.`}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    borderColor: COLORS.veil,
    borderTopWidth: 1,
    flexDirection: "row",
    gap: SPACING.small,
    marginHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
  },
  words: { flex: 1 },
});
