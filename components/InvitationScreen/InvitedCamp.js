import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/spacing";
import { PIXEL_SIZES } from "../../constants/typography";
import { useJoining } from "../../hooks/CampsScreen/useJoining";
import { useReturnToScene } from "../../hooks/shared/useReturnToScene";
import { useAccountStore } from "../../stores/account/accountStore";
import { joinByInvite } from "../../stores/camps/camps";
import Button from "../../ui/Button";
import Card from "../../ui/Card";
import Problem from "../../ui/Problem";
import Stack from "../../ui/Stack";
import Words from "../../ui/Words";
import { formatCount } from "../../utils/format";
import SwitchCampDialog from "../CampsScreen/SwitchCampDialog";
import FirePicture from "../shared/pictures/FirePicture";
import PhoneAppLink from "./PhoneAppLink";

// An invitation says nothing of the real fire.
const WELCOMING_FIRE = { level: 3, size: 96 };

function describeCompany({ camp, isFull }, isMember) {
  const members = formatCount(camp.memberCount, "member");
  if (isMember) return "You are already in this camp";
  return isFull ? `${members} · Full for now` : members;
}

export default function InvitedCamp({ invite, inviteCode, onRefused }) {
  const { name, purpose } = invite.camp;
  const returnToScene = useReturnToScene();
  const isSignedIn = useAccountStore(({ accountId }) => accountId !== null);
  const isMember = useAccountStore(({ camp }) => camp?.id === invite.campId);
  const joining = useJoining(() =>
    joinByInvite({ inviteCode }).catch((error) => {
      onRefused();
      throw error;
    }),
  );

  return (
    <Stack gap="large">
      <Card style={styles.card}>
        <FirePicture {...WELCOMING_FIRE} />
        <Words kind="small">You are invited to</Words>
        <Words kind="heading" isCentered style={styles.name}>
          {name}
        </Words>
        {Boolean(purpose) && <Words isCentered>{purpose}</Words>}
        <Words kind="small" isCentered>
          {describeCompany(invite, isMember)}
        </Words>
      </Card>
      {isMember ? (
        <Button label="Go to camp" look="main" onPress={returnToScene} />
      ) : (
        <>
          <Problem isCentered>{joining.problem}</Problem>
          <Button
            label={`Join ${name}`}
            text="Join"
            look="main"
            isBusy={joining.isBusy}
            onPress={() => joining.join({ id: invite.campId, name })}
          />
        </>
      )}
      {!isSignedIn && (
        <Words kind="small" isCentered>
          Focus Camp is a focus timer where you work beside others, as animals
          around a campfire.
        </Words>
      )}
      <PhoneAppLink inviteCode={inviteCode} />
      <SwitchCampDialog joining={joining} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: PIXEL_SIZES.title },
  card: {
    alignItems: "center",
    gap: SPACING.tight,
    paddingVertical: SPACING.section,
  },
});
