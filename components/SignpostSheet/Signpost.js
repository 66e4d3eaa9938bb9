import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useGrowth } from "../../hooks/shared/useGrowth";
import { STEPS, stepsBuiltBy } from "../../rules/growth/growth";
import Words from "../../ui/Words";
import { describeNights, STEP_WORDS } from "../../utils/describeGrowth";
import { formatCount } from "../../utils/format";
import GoalBar from "../shared/members/GoalBar";
import AppSheet from "../shared/navigation/AppSheet";
import StepPicture from "./StepPicture";

const MOST_BLOCKS = 20;

function Step({ step, children }) {
  return (
    <View style={styles.step}>
      <StepPicture stepId={step.id} />
      <View style={styles.words}>
        <Words>{STEP_WORDS[step.id].name}</Words>
        {children}
      </View>
    </View>
  );
}

export default function Signpost() {
  const { isInCamp, nights, logs } = useGrowth();
  const built = stepsBuiltBy(nights);
  const next = STEPS[built.length];
  const soFar = describeNights(nights, isInCamp);
  return (
    <AppSheet title="Signpost">
      <View style={styles.group}>
        <Words kind="heading" color={COLORS.fire}>
          {isInCamp ? `${soFar} · ${formatCount(logs, "log")}` : soFar}
        </Words>
        <Words kind="small">
          {isInCamp
            ? "Each night that anyone lights the fire builds the camp. Nothing is ever taken down."
            : "Each day that you reach your goal builds your meadow. Days away take nothing down."}
        </Words>
      </View>
      {next ? (
        <View style={styles.group}>
          <Words kind="heading">Next</Words>
          <Step step={next}>
            <GoalBar
              share={nights / next.nights}
              count={Math.min(next.nights, MOST_BLOCKS)}
              color={COLORS.fire}
            />
            <Words kind="caption">{`After ${describeNights(next.nights - nights, isInCamp, nights > 0 ? "more" : "")}`}</Words>
          </Step>
        </View>
      ) : (
        <Words>Everything is built. Put the kettle on.</Words>
      )}
      {built.length > 0 && (
        <View style={styles.group}>
          <Words kind="heading">{`Built, ${built.length} of ${STEPS.length}`}</Words>
          {built.reverse().map((step) => (
            <Step key={step.id} step={step}>
              <Words kind="caption">{`At ${describeNights(step.nights, isInCamp)}`}</Words>
            </Step>
          ))}
        </View>
      )}
    </AppSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.small },
  step: { alignItems: "center", flexDirection: "row", gap: SPACING.medium },
  words: { flex: 1, gap: SPACING.tight },
});
