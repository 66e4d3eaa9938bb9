import { memo, useId } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "../../../constants/spacing";
import { useIsOffline } from "../../../hooks/shared/useIsOffline";
import { useAccountStore } from "../../../stores/account/accountStore";
import { useSparkStore } from "../../../stores/firewood/sparkStore";
import Problem from "../../../ui/Problem";
import Words from "../../../ui/Words";
import FootprintCard from "./FootprintCard";
import SparkButton from "./SparkButton";
import WarmedPaws from "./WarmedPaws";

/** Says so when a spark was refused, or waits for the network. */
function SparkNews({ id }) {
  const refusal = useSparkStore(
    ({ problem }) => problem?.footprintId === id && problem.message,
  );
  const isUnsent = useAccountStore(({ unsentSparks }) => unsentSparks[id]);
  const isOffline = useIsOffline();
  if (isUnsent && isOffline) {
    return (
      <Words kind="small" role="alert" aria-live="polite" style={styles.news}>
        Your spark goes once you are back online.
      </Words>
    );
  }
  return <Problem style={styles.news}>{refusal}</Problem>;
}

/** A footprint that was left. Another member's takes a spark, and your own shows who sent one. */
export default memo(function Footprint({ isOwn, ...card }) {
  const wordsId = useId();
  const { footprint, onOpen } = card;
  if (isOwn) {
    return (
      <FootprintCard {...card} look="own">
        {footprint.campId && (
          <WarmedPaws footprint={footprint} isBrief={Boolean(onOpen)} />
        )}
      </FootprintCard>
    );
  }
  return (
    <FootprintCard
      {...card}
      wordsId={wordsId}
      button={<SparkButton footprint={footprint} wordsId={wordsId} />}
    >
      <SparkNews id={footprint.id} />
    </FootprintCard>
  );
});

const styles = StyleSheet.create({
  news: { paddingBottom: SPACING.small, paddingHorizontal: SPACING.medium },
});
