import { useRequest } from "../../hooks/shared/useRequest";
import MemberRow from "../shared/members/MemberRow";

/** A member with Ban, a banned one with Unban, or the owner. */
export default function MembershipRow({
  member,
  isOwner,
  isReadOnly,
  onBan,
  onUnban,
}) {
  const unbanning = useRequest(() => onUnban(member));
  if (isOwner) return <MemberRow member={member} detail="You, the owner" />;
  return (
    <MemberRow
      member={member}
      isDisabled={isReadOnly}
      {...(member.status === "banned"
        ? { action: "Unban", request: unbanning }
        : { action: "Ban", onPress: () => onBan(member) })}
    />
  );
}
