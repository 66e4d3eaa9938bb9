import { useState } from "react";
import { Platform, Share, StyleSheet } from "react-native";

import { formatInviteCode, invitationTo } from "../../rules/camps/camp";
import { replaceInviteCode } from "../../stores/camps/camps";
import Button from "../../ui/Button";
import ButtonRow from "../../ui/ButtonRow";
import Card from "../../ui/Card";
import HeadedSection from "../../ui/HeadedSection";
import Words from "../../ui/Words";
import RequestDialog from "../shared/forms/RequestDialog";

// Many browsers have no share sheet. There the code is selected and copied.
const CAN_SHARE = Platform.OS !== "web";

export default function InviteCode({ camp, isReadOnly }) {
  const [isAsking, setIsAsking] = useState(false);

  function share() {
    Share.share({ message: invitationTo(camp) }).catch(console.warn);
  }

  return (
    <HeadedSection title="Invite code">
      <Card>
        <Words
          testID="invite-code"
          kind="strong"
          selectable
          isCentered
          style={styles.code}
        >
          {formatInviteCode(camp.inviteCode)}
        </Words>
        <Words kind="small" isCentered>
          Anyone with it can join, from “Use a code” in Camps.
        </Words>
        <ButtonRow>
          {CAN_SHARE && <Button label="Share code" onPress={share} />}
          <Button
            label="Replace code"
            isDisabled={isReadOnly}
            onPress={() => setIsAsking(true)}
          />
        </ButtonRow>
      </Card>
      {isAsking && (
        <RequestDialog
          icon="key"
          label="Replace code"
          text="Replace"
          title="Replace the code?"
          message="The old one stops working. Members who have joined stay."
          onConfirm={() => replaceInviteCode(camp.id)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </HeadedSection>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});
