import { useState } from "react";

import { useAccountStore } from "../../stores/account/accountStore";
import { useMemberStore } from "../../stores/account/memberStore";
import { selectHasActiveRight } from "../../stores/account/ownerRights";
import { banMember } from "../../stores/camps/camps";
import { blockMember } from "../../stores/camps/safety";
import Button from "../../ui/Button";
import ButtonRow from "../../ui/ButtonRow";
import RequestDialog from "../shared/forms/RequestDialog";
import BanDialog from "../shared/members/BanDialog";
import ReportDialog from "../shared/members/ReportDialog";

function reportTargets(targetUserId, footprint) {
  const profile = { label: "Name or bio", targetType: "profile", targetUserId };
  if (!footprint) return [profile];
  return [
    { label: "Comment", targetType: "firewood", targetId: footprint.id },
    profile,
  ];
}

/** Block, Report, and for the camp's owner Ban. `onBlocked` follows a block or a ban. */
export default function BlockAndReport({ member, footprint, onBlocked }) {
  const [asking, setAsking] = useState(null);
  const { userId, displayName } = member;
  const ownCamp = useAccountStore(
    ({ camp, accountId }) => camp?.ownerId === accountId && camp,
  );
  const hasRight = useMemberStore(selectHasActiveRight);

  async function block() {
    await blockMember(userId);
    onBlocked?.();
  }

  async function ban() {
    await banMember(ownCamp.id, userId);
    onBlocked?.();
  }

  return (
    <>
      <ButtonRow>
        <Button label="Block" icon="ban" onPress={() => setAsking("block")} />
        <Button
          label="Report"
          icon="warning"
          onPress={() => setAsking("report")}
        />
      </ButtonRow>
      {ownCamp && hasRight && (
        <Button
          label="Ban from camp"
          look="danger"
          onPress={() => setAsking("ban")}
        />
      )}
      {ownCamp && asking === "ban" && (
        <BanDialog
          camp={ownCamp}
          member={member}
          onConfirm={ban}
          onClose={() => setAsking(null)}
        />
      )}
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
          title={`Report ${displayName}?`}
          targets={reportTargets(userId, footprint)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
