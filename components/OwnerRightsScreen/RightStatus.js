import { useServerData } from "../../hooks/shared/useServerData";
import { dateAt } from "../../rules/time/calendar";
import { formatDate } from "../../rules/time/dateWords";
import { SECOND } from "../../rules/time/units";
import { useAccountStore } from "../../stores/account/accountStore";
import { useMemberStore } from "../../stores/account/memberStore";
import { checkRight } from "../../stores/account/ownerRights";
import { useClockStore } from "../../stores/timer/clockStore";
import CardRow from "../../ui/CardRow";
import IconTile from "../../ui/IconTile";

// The socket tells of an operator's grant too, but up to 20 seconds later.
const LOOK_FOR_GRANT_EVERY = 3 * SECOND;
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
  const end = formatDate(
    dateAt(Date.parse(expiresAt), timeZone),
    "dateWithYear",
  );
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

export default function RightStatus({ awaitsGrant }) {
  const accountId = useAccountStore((account) => account.accountId);
  const { ownerRight, isKnown } = useMemberStore();
  const timeZone = useClockStore((clock) => clock.timeZone);
  useServerData(["ownerRight", accountId], checkRight, {
    isWanted: accountId !== null,
    every: awaitsGrant && LOOK_FOR_GRANT_EVERY,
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
