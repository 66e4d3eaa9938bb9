import { useState } from "react";

import { replaceInviteCode } from "../../stores/camps/camps";
import Button from "../../ui/Button";
import ButtonRow from "../../ui/ButtonRow";
import Card from "../../ui/Card";
import HeadedSection from "../../ui/HeadedSection";
import RequestDialog from "../shared/forms/RequestDialog";
import ShareCampButton from "../shared/ShareCampButton";
import ShownCode from "../shared/ShownCode";

export default function InviteCode({ camp, isReadOnly }) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <HeadedSection title="Invite code">
      <Card>
        <ShownCode inviteCode={camp.inviteCode} />
        <ButtonRow>
          <ShareCampButton camp={camp} />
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
          message="The old one stops working, and so do its link and QR code. Members who have joined stay."
          onConfirm={() => replaceInviteCode(camp.id)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </HeadedSection>
  );
}
