import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/spacing";
import { useFootprintDay } from "../../hooks/FirewoodSheet/useFootprintDay";
import { useFire } from "../../hooks/shared/useFire";
import { useAccountStore } from "../../stores/account/accountStore";
import { openSheet } from "../../stores/navigation/navigationStore";
import SheetList from "../../ui/SheetList";
import Words from "../../ui/Words";
import Footprint from "../shared/footprints/Footprint";
import QueryState from "../shared/notices/QueryState";
import DayPager from "./DayPager";
import FireNotes from "./FireNotes";
import FireSummary from "./FireSummary";
import OwnLog from "./OwnLog";

function openFootprint(footprint) {
  openSheet("Animal", { userId: footprint.userId, footprint });
}

function NoFootprints({ day }) {
  if (!day.footprints)
    return <QueryState what="Footprints" query={day.query} />;
  return (
    <Words kind="small">
      No footprints yet. Each log leaves one here, for this camp only.
    </Words>
  );
}

/** Your log, and then a day's footprints, with your own on top. */
export default function CampFootprints({ firstDate }) {
  const { fire } = useFire();
  const day = useFootprintDay(firstDate);
  const accountId = useAccountStore((account) => account.accountId);
  const footprints = useMemo(() => {
    const all = day.footprints ?? [];
    const isOwn = ({ userId }) => userId === accountId;
    return [...all.filter(isOwn), ...all.filter((each) => !isOwn(each))];
  }, [day.footprints, accountId]);
  return (
    <SheetList
      data={footprints}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Footprint
          testID="footprint"
          footprint={item}
          isOwn={item.userId === accountId}
          onOpen={openFootprint}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <FireSummary fire={fire} />
          <OwnLog isInCamp />
          <View>
            <DayPager {...day} />
            <FireNotes />
            {footprints.some(({ userId }) => userId !== accountId) && (
              <Words kind="caption">
                Tap one to send a spark. Only its author is told.
              </Words>
            )}
          </View>
        </View>
      }
      ListEmptyComponent={<NoFootprints day={day} />}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.medium,
    marginTop: -SPACING.small,
    paddingBottom: SPACING.small,
  },
});
