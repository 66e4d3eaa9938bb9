import { readCode } from "../../rules/camps/camp";
import { serverNamedIn } from "../../rules/camps/invitation";
import { openPage } from "../../stores/navigation/navigationStore";
import Button from "../../ui/Button";

/** For a code or a link that was put in the search field. */
export default function OpenInvitation({ text }) {
  const invitation = {
    inviteCode: readCode(text),
    server: serverNamedIn(text),
  };
  return (
    <Button
      label="Open as an invitation"
      look="main"
      onPress={() => openPage("Invitation", invitation)}
    />
  );
}
