import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/spacing";
import { useFreshMember } from "../../hooks/shared/useFreshMember";
import { useKnownCamp } from "../../hooks/shared/useKnownCamp";
import { useLiveCamp } from "../../hooks/shared/useLiveCamp";
import { useServerData } from "../../hooks/shared/useServerData";
import { useMemberStore } from "../../stores/account/memberStore";
import { selectHasActiveRight } from "../../stores/account/ownerRights";
import {
  banMember,
  editCamp,
  fetchMembers,
  unbanMember,
} from "../../stores/camps/camps";
import EmptyState from "../../ui/EmptyState";
import ListHeading from "../../ui/ListHeading";
import Stack from "../../ui/Stack";
import Strip from "../../ui/Strip";
import { underHeading } from "../../utils/listRows";
import CampForm from "../shared/forms/CampForm";
import BanDialog from "../shared/members/BanDialog";
import QueryState from "../shared/notices/QueryState";
import PageList from "../shared/PageList";
import CloseCamp from "./CloseCamp";
import InviteCode from "./InviteCode";
import MembershipRow from "./MembershipRow";

function LapsedNotice() {
  const navigation = useNavigation();
  const renew = () => navigation.navigate("OwnerRights");
  return (
    <Strip icon="lock-closed" action={{ label: "Renew", onPress: renew }}>
      Your owner right has ended. The camp runs on, and its settings are
      read-only.
    </Strip>
  );
}

function HiddenNotice() {
  return (
    <EmptyState
      icon="eye-off"
      title="A moderator has hidden this camp"
      message="Nobody can find or join it, and its settings are locked. Its members stay, and you can still ban them or close it."
    />
  );
}

function OwnedCamp({ camp }) {
  const { id, ownerId, memberCount } = useLiveCamp(camp);
  const isKnown = useMemberStore((member) => member.isKnown);
  const isReadOnly = !useMemberStore(selectHasActiveRight);
  const query = useServerData(["members", id, memberCount], () =>
    fetchMembers(id),
  );
  const [banning, setBanning] = useState(null);
  const { members = [], banned = [] } = query.data ?? {};

  async function changeStanding(change, { userId }) {
    await change(id, userId);
    await query.refetch();
  }

  function renderRow({ item }) {
    if (item.heading) return <ListHeading>{item.heading}</ListHeading>;
    return (
      <MembershipRow
        key={item.userId}
        member={item}
        isOwner={item.userId === ownerId}
        isReadOnly={isReadOnly}
        onBan={setBanning}
        onUnban={(member) => changeStanding(unbanMember, member)}
      />
    );
  }

  return (
    <>
      <PageList
        data={[
          ...underHeading(`Members (${members.length})`, members),
          ...underHeading(`Banned (${banned.length})`, banned),
        ]}
        keyExtractor={({ heading, userId }) => heading ?? userId}
        getItemType={({ heading }) => (heading ? "heading" : "member")}
        renderItem={renderRow}
        ListHeaderComponent={
          <Stack gap="section">
            {isKnown && isReadOnly && <LapsedNotice />}
            {camp.isHidden ? (
              <HiddenNotice />
            ) : (
              <>
                <CampForm
                  camp={camp}
                  label="Save"
                  isReadOnly={isReadOnly}
                  onSubmit={(fields) => editCamp(camp, fields)}
                />
                <InviteCode camp={camp} isReadOnly={isReadOnly} />
              </>
            )}
          </Stack>
        }
        ListFooterComponent={
          <Stack gap="section" style={styles.footer}>
            <QueryState what="Members" query={query} />
            <CloseCamp camp={camp} isReadOnly={isReadOnly} />
          </Stack>
        }
      />
      {banning && (
        <BanDialog
          camp={camp}
          member={banning}
          onConfirm={() => changeStanding(banMember, banning)}
          onClose={() => setBanning(null)}
        />
      )}
    </>
  );
}

export default function CampSettings({ campId }) {
  const camp = useKnownCamp(campId);
  useFreshMember();
  if (camp) return <OwnedCamp camp={camp} />;
  return (
    <EmptyState
      icon="bonfire"
      title="This camp isn’t yours any more"
      message="It has closed, or you were signed out."
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.section } });
