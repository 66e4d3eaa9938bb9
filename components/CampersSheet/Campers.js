import { memo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/spacing";
import { useCamperRows } from "../../hooks/CampersSheet/useCamperRows";
import { useIsOffline } from "../../hooks/shared/useIsOffline";
import { useMemberMinutes } from "../../hooks/shared/useMemberMinutes";
import { formatHoursAndMinutes } from "../../rules/time/durations";
import { OFFLINE_MESSAGE } from "../../stores/api/connectionStore";
import { openSheet } from "../../stores/navigation/navigationStore";
import CardRow from "../../ui/CardRow";
import EmptyState from "../../ui/EmptyState";
import Input from "../../ui/Input";
import SheetList from "../../ui/SheetList";
import { ACTIVITIES } from "../../utils/describeCamp";
import PortraitTile from "../shared/pictures/PortraitTile";
import ShareCampButton from "../shared/ShareCampButton";
import AboutCamp from "./AboutCamp";

const PORTRAIT_SIZE = 48;

const CamperRow = memo(function CamperRow({ member }) {
  const { userId, displayName, state, isMe } = member;
  const { word, tone } = ACTIVITIES[state];
  const title = isMe ? `${displayName} (you)` : displayName;
  const minutes = useMemberMinutes(member);
  const detail =
    minutes === null
      ? word
      : `${word} · ${formatHoursAndMinutes(minutes)} today`;
  return (
    <CardRow
      testID="camper-row"
      tone={tone}
      picture={<PortraitTile member={member} />}
      title={title}
      detail={detail}
      label={`${title}, ${detail}`}
      onPress={() => openSheet("Animal", { userId })}
    />
  );
});

/** Holds a place, and says nothing of who had it, as they may have chosen to hide. */
function VacantRow() {
  return (
    <View aria-hidden>
      <CardRow
        picture={<View style={styles.noPortrait} />}
        detail="Someone has left"
      />
    </View>
  );
}

function Alone() {
  if (useIsOffline())
    return <EmptyState icon="cloud-offline" title={OFFLINE_MESSAGE} />;
  return (
    <EmptyState
      icon="leaf"
      tone="goal"
      title="Nobody else is here just now"
      message="Campmates walk in when they open the app or start a session."
    />
  );
}

function NoMatch() {
  return (
    <EmptyState
      icon="search"
      title="Nobody here today has that name"
      message="Try a part of it."
    />
  );
}

export default function Campers() {
  const [typed, setTyped] = useState("");
  const rows = useCamperRows(typed);
  const isSearching = typed.trim() !== "";
  const list = useRef(null);

  function search(text) {
    setTyped(text);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.search}>
        <Input
          label="Search by name"
          placeholder="Search by name"
          value={typed}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          onChangeText={search}
        />
      </View>
      <SheetList
        ref={list}
        data={rows}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) =>
          item.isVacant ? <VacantRow /> : <CamperRow member={item} />
        }
        ListHeaderComponent={isSearching ? null : AboutCamp}
        ListEmptyComponent={NoMatch}
        ListFooterComponent={
          isSearching ? null : (
            <>
              {rows.length === 1 && <Alone />}
              <ShareCampButton style={styles.share} />
            </>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.tight },
  share: { marginTop: SPACING.small },
  noPortrait: { height: PORTRAIT_SIZE, width: PORTRAIT_SIZE },
});
