import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/spacing";
import { useCampSearch } from "../../hooks/CampsScreen/useCampSearch";
import { useJoining } from "../../hooks/CampsScreen/useJoining";
import { useFreshMember } from "../../hooks/shared/useFreshMember";
import { useWhenSignedIn } from "../../hooks/shared/useWhenSignedIn";
import { looksLikeCode } from "../../rules/camps/camp";
import { serverNamedIn } from "../../rules/camps/invitation";
import { useAccountStore } from "../../stores/account/accountStore";
import { useMemberStore } from "../../stores/account/memberStore";
import EmptyState from "../../ui/EmptyState";
import Input from "../../ui/Input";
import ListHeading from "../../ui/ListHeading";
import Problem from "../../ui/Problem";
import Stack from "../../ui/Stack";
import { browsingRows } from "../../utils/listRows";
import ReportDialog from "../shared/members/ReportDialog";
import QueryState from "../shared/notices/QueryState";
import PageList from "../shared/PageList";
import CampCard from "./CampCard";
import LeaveDialog from "./LeaveDialog";
import OpenInvitation from "./OpenInvitation";
import SwitchCampDialog from "./SwitchCampDialog";
import WaysIn from "./WaysIn";

function NoCamps({ isSearching }) {
  return isSearching ? (
    <EmptyState
      icon="search"
      title="No camps found"
      message="Try fewer or shorter words. A private camp is joined by its invite code."
    />
  ) : (
    <EmptyState
      icon="bonfire"
      tone="fire"
      title="No public camps yet"
      message="Create the first one, or join a private one by its invite code."
    />
  );
}

export default function Camps() {
  const [typed, setTyped] = useState("");
  const [leaving, setLeaving] = useState(null);
  const [reported, setReported] = useState(null);
  // A pasted invitation holds a code, which has no place in a search's address.
  const isLink = serverNamedIn(typed) !== null;
  const search = useCampSearch(isLink ? "" : typed);
  const joining = useJoining();
  const whenSignedIn = useWhenSignedIn();
  const currentCamp = useAccountStore(({ camp }) => camp);
  const ownedCamps = useMemberStore((member) => member.ownedCamps);
  const list = useRef(null);
  useFreshMember();

  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [search.words]);

  const isSearching = search.words !== "";
  const rows = isSearching
    ? search.camps
    : browsingRows({ currentCamp, ownedCamps, foundCamps: search.camps });
  const isInvitation = isLink || (looksLikeCode(typed) && rows.length === 0);
  // A camp that has closed, or has banned the member, takes its card away.
  const isJoinedCampListed = rows.some(({ id }) => id === joining.campId);

  function type(text) {
    setTyped(text);
    joining.forgetProblem();
  }

  function report(camp) {
    whenSignedIn(`report ${camp.name}`, () => setReported(camp));
  }

  function renderRow({ item }) {
    if (item.heading) return <ListHeading>{item.heading}</ListHeading>;
    return (
      <CampCard
        camp={item}
        joining={joining}
        onLeave={setLeaving}
        onReport={report}
      />
    );
  }

  return (
    <>
      <Stack gap="small" style={styles.search}>
        <Input
          label="Search camps"
          placeholder="Search camps"
          value={typed}
          isInvalid={Boolean(search.typingProblem)}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          onChangeText={type}
        />
        <Problem>{search.typingProblem}</Problem>
        {isInvitation && <OpenInvitation text={typed} />}
        {!isJoinedCampListed && <Problem>{joining.problem}</Problem>}
      </Stack>
      <PageList
        ref={list}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ heading }) => (heading ? "heading" : "camp")}
        renderItem={renderRow}
        onEndReached={search.loadMore}
        ListHeaderComponent={<WaysIn />}
        ListHeaderComponentStyle={isSearching && styles.aboveResults}
        ListFooterComponent={
          <QueryState what="Camps" query={search.query}>
            {rows.length === 0 && !isLink && (
              <NoCamps isSearching={isSearching} />
            )}
          </QueryState>
        }
        ListFooterComponentStyle={styles.belowResults}
      />
      <SwitchCampDialog joining={joining} />
      {leaving && (
        <LeaveDialog camp={leaving} onClose={() => setLeaving(null)} />
      )}
      {reported && (
        <ReportDialog
          label={`Report ${reported.name}`}
          title={`Report ${reported.name}?`}
          targets={[{ targetType: "camp", targetId: reported.id }]}
          onClose={() => setReported(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.tight },
  aboveResults: { paddingBottom: SPACING.large },
  belowResults: { paddingTop: SPACING.large },
});
