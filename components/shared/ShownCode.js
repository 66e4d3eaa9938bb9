import { StyleSheet } from "react-native";

import { formatInviteCode } from "../../rules/camps/camp";
import Stack from "../../ui/Stack";
import Words from "../../ui/Words";

/** An invite code, and where it is typed. */
export default function ShownCode({ inviteCode }) {
  return (
    <Stack gap="tight">
      <Words
        testID="invite-code"
        kind="strong"
        selectable
        isCentered
        style={styles.code}
      >
        {formatInviteCode(inviteCode)}
      </Words>
      <Words kind="small" isCentered>
        Anyone with this code can join, from “Use a code” in Camps.
      </Words>
    </Stack>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
