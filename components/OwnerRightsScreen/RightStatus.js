import { useServerData } from "../../hooks/shared/useServerData";
import { wallClockAt } from "../../rules/time/calendar";
import { useAccountStore } from "../../stores/account/accountStore";
import { useMemberStore } from "../../stores/account/memberStore";
import { checkRight } from "../../stores/account/ownerRights";
import { useClockStore } from "../../stores/timer/clockStore";
import CardRow from "../../ui/CardRow";
import IconTile from "../../ui/IconTile";

const READ_ONLY = "Your camps run on, and their settings are read-only.";
const NO_RIGHT = {
  title: "No owner right",
  detail: "Joining camps doesn’t need one.",
};
const UNKNOWN = {
  title: "Not checked yet",
  detail: "Your status shows when the server can be reached.",
};

function describeStatus({ status, expiresAt }, timeZone) {
  const end = wallClockAt(Date.parse(expiresAt), timeZone).format("D MMM YYYY");
  if (status === "active")
    return {
      tone: "goal",
      title: `Active until ${end}`,
      detail: "It doesn’t renew by itself.",
    };
  return {
    tone: "fire",
    title: status === "refunded" ? "Refunded" : `Expired on ${end}`,
    detail: READ_ONLY,
  };
}

export default function RightStatus() {
  const accountId = useAccountStore((account) => account.accountId);
  const { ownerRight, isKnown } = useMemberStore();
  const timeZone = useClockStore((clock) => clock.timeZone);
  useServerData(["ownerRight", accountId], checkRight, {
    isWanted: accountId !== null,
  });
  const withoutRight = accountId && !isKnown ? UNKNOWN : NO_RIGHT;
  const status = ownerRight
    ? describeStatus(ownerRight, timeZone)
    : withoutRight;
  return (
    <CardRow
      testID="owner-right"
      picture={<IconTile icon="ribbon" tone={status.tone} />}
      {...status}
    />
  );
}
