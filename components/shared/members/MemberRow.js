import { StyleSheet, View } from "react-native";

import { SPACING } from "../../../constants/spacing";
import Button from "../../../ui/Button";
import Card from "../../../ui/Card";
import Problem from "../../../ui/Problem";
import Words from "../../../ui/Words";
import PortraitTile from "../pictures/PortraitTile";

/**
 * A member with one `action`, such as "Ban", which runs a `request` of useRequest
 * or `onPress`. The button drops below a name that needs the room.
 */
export default function MemberRow({
  member,
  detail,
  action,
  request,
  isDisabled,
  onPress = request?.run,
}) {
  return (
    <Card>
      <View style={styles.line}>
        <View style={styles.member}>
          <PortraitTile member={member} />
          <View style={styles.words}>
            <Words kind="strong">{member.displayName}</Words>
            {detail && <Words kind="small">{detail}</Words>}
          </View>
        </View>
        {action && (
          <Button
            label={`${action} ${member.displayName}`}
            text={action}
            isBusy={request?.isBusy}
            isDisabled={isDisabled}
            onPress={onPress}
          />
        )}
      </View>
      <Problem>{request?.problem}</Problem>
    </Card>
  );
}

const row = { alignItems: "center", flexDirection: "row" };

const styles = StyleSheet.create({
  line: {
    ...row,
    flexWrap: "wrap",
    gap: SPACING.small,
    justifyContent: "flex-end",
  },
  member: { ...row, flexGrow: 1, gap: SPACING.medium, maxWidth: "100%" },
  words: { flexShrink: 1 },
});
