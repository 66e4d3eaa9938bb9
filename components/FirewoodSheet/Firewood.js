import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/spacing";
import { useFootprintDay } from "../../hooks/FirewoodSheet/useFootprintDay";
import { useFire, useFirewoodState } from "../../hooks/shared/useFire";
import { useAccountStore } from "../../stores/account/accountStore";
import { openSheet } from "../../stores/navigation/navigationStore";
import EmptyState from "../../ui/EmptyState";
import SheetList from "../../ui/SheetList";
import FootprintCard from "../shared/members/FootprintCard";
import AppSheet from "../shared/navigation/AppSheet";
import QueryState from "../shared/notices/QueryState";
import DayPager from "./DayPager";
import FireNotes from "./FireNotes";
import FireSummary from "./FireSummary";
import OwnLog from "./OwnLog";
import SoloFire from "./SoloFire";

function openFootprint(footprint) {
  openSheet("Animal", { userId: footprint.userId, footprint });
}

function NoFootprints({ day }) {
  if (day.footprints) {
    return (
      <EmptyState
        icon="paw"
        tone="fire"
        title="No footprints yet"
        message="Each log leaves one here, for this camp only."
      />
    );
  }
  return <QueryState what="Footprints" query={day.query} />;
}

function CampFire() {
  const { fire } = useFire();
  const day = useFootprintDay();
  const accountId = useAccountStore((account) => account.accountId);
  return (
    <SheetList
      data={day.footprints ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <FootprintCard
          testID="footprint"
          footprint={item}
          isOwn={item.userId === accountId}
          onPress={openFootprint}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <FireSummary fire={fire} />
          <FireNotes />
          <OwnLog />
          <DayPager {...day} />
        </View>
      }
      ListEmptyComponent={<NoFootprints day={day} />}
    />
  );
}

export default function Firewood() {
  const campId = useAccountStore(({ camp }) => camp?.id);
  const state = useFirewoodState();
  return (
    <AppSheet
      key={campId}
      title="Firewood"
      hasOwnList={Boolean(campId)}
      tellsOfOffline={state === "offline"}
    >
      {campId ? <CampFire /> : <SoloFire />}
    </AppSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.large, paddingBottom: SPACING.medium },
});
