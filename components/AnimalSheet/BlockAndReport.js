import { useState } from "react";

import { blockMember } from "../../stores/camps/safety";
import Button from "../../ui/Button";
import ButtonRow from "../../ui/ButtonRow";
import RequestDialog from "../shared/forms/RequestDialog";
import ReportDialog from "../shared/members/ReportDialog";

/** With a `footprint`, the report is about its comment, and otherwise about the profile. */
export default function BlockAndReport({ member, footprint, onBlocked }) {
  const [asking, setAsking] = useState(null);
  const { userId, displayName } = member;

  async function block() {
    await blockMember(userId);
    onBlocked?.();
  }

  return (
    <>
      <ButtonRow>
        <Button label="Block" icon="ban" onPress={() => setAsking("block")} />
        <Button
          label="Report"
          icon="flag"
          onPress={() => setAsking("report")}
        />
      </ButtonRow>
      {asking === "block" && (
        <RequestDialog
          icon="ban"
          label="Block"
          title={`Block ${displayName}?`}
          message="You won’t see their animal, footprints or comments, and they aren’t told. You can unblock them in Settings."
          isDangerous
          onConfirm={block}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === "report" && (
        <ReportDialog
          label="Report"
          title={footprint ? "Report this comment?" : `Report ${displayName}?`}
          target={{
            targetUserId: userId,
            targetType: footprint ? "firewood" : "profile",
            targetId: footprint?.id ?? userId,
          }}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
