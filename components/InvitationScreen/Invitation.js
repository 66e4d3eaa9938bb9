import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useServerData } from "../../hooks/shared/useServerData";
import {
  describeOtherServer,
  lookUpInvite,
} from "../../stores/camps/invitations";
import Button from "../../ui/Button";
import EmptyState from "../../ui/EmptyState";
import QueryState from "../shared/notices/QueryState";
import InvitedCamp from "./InvitedCamp";

function Unusable(words) {
  const navigation = useNavigation();
  return (
    <View>
      <EmptyState icon="unlink" {...words} />
      <Button
        label="See other camps"
        onPress={() => navigation.popTo("Camps")}
      />
    </View>
  );
}

/** `server` is the one that the link named, if it named one. Another's code is sent nowhere. */
export default function Invitation({ inviteCode, server }) {
  const otherServer = describeOtherServer(server);
  const query = useServerData(
    ["invite", inviteCode],
    () => lookUpInvite(inviteCode),
    {
      isWanted: !otherServer && inviteCode !== "",
    },
  );
  if (otherServer)
    return (
      <Unusable title="This camp is on another server" message={otherServer} />
    );
  if (inviteCode === "" || query.error?.code === "unknown_invite_code") {
    return (
      <Unusable
        title="This invitation no longer works"
        message="Its code was replaced, its camp has closed, or part of the link is missing. Ask whoever sent it for a new one."
      />
    );
  }
  if (!query.data) return <QueryState what="Invitations" query={query} />;
  return (
    <InvitedCamp
      invite={query.data}
      inviteCode={inviteCode}
      onRefused={query.refetch}
    />
  );
}
