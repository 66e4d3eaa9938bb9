import { useRequest } from "../../../hooks/shared/useRequest";
import { unblockMember } from "../../../stores/camps/safety";
import MemberRow from "./MemberRow";

export default function BlockedRow({ member }) {
  const request = useRequest(() => unblockMember(member.userId));
  return <MemberRow member={member} action="Unblock" request={request} />;
}
