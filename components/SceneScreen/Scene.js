import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { SPACING } from "../../constants/spacing";
import { useScreenAwake } from "../../hooks/SceneScreen/useScreenAwake";
import { SMALLEST_STAGE, stageFor } from "../../utils/stage";
import Dispensable from "../shared/faults/Dispensable";
import MissingPartNotice from "../shared/faults/MissingPartNotice";
import StorageNotice from "../shared/notices/StorageNotice";
import Controls from "./Controls";
import Dial from "./Dial";
import MeadowStill from "./MeadowStill";
import SceneHeader from "./SceneHeader";
import SceneWindow, { sceneSize } from "./SceneWindow";
import TimerNote from "./TimerNote";

function ScreenAwake() {
  useScreenAwake();
  return null;
}

/** The timer over the scenery. The parts that it is given arrive after the first frame. */
export default function Scene({
  Scenery,
  Company,
  SubjectChip,
  SoundToggle,
  Notices = StorageNotice,
}) {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const stage = useMemo(() => stageFor(frame, insets), [frame, insets]);
  const [hasWorld, setHasWorld] = useState(false);
  const isCramped =
    frame.width < SMALLEST_STAGE.width || frame.height < SMALLEST_STAGE.height;
  const sides = {
    paddingLeft: insets.left + SPACING.small,
    paddingRight: insets.right + SPACING.small,
  };
  return (
    <SceneWindow isCramped={isCramped}>
      <View style={styles.scene}>
        <Dispensable>
          <MeadowStill
            size={sceneSize(frame)}
            stage={stage}
            isCovered={hasWorld}
          />
        </Dispensable>
        <View style={[styles.top, sides, { paddingTop: stage.headerTop }]}>
          <SceneHeader Company={Company} />
          <View style={[styles.notices, { minHeight: stage.dialGap }]}>
            <Dispensable>
              <Notices />
            </Dispensable>
            <MissingPartNotice />
          </View>
          <View style={styles.centred}>
            <Dial size={stage.dialSize} />
            {SubjectChip && (
              <Dispensable>
                <SubjectChip />
              </Dispensable>
            )}
            {SoundToggle && (
              <Dispensable>
                <SoundToggle style={styles.sound} />
              </Dispensable>
            )}
          </View>
        </View>
        <View style={[styles.bottom, { paddingBottom: stage.controlsBottom }]}>
          <Dispensable>
            <TimerNote />
          </Dispensable>
          <Controls />
        </View>
        {/* Last, so that the keyboard and screen readers reach the timer first. */}
        {Scenery && (
          <Dispensable>
            <Scenery stage={stage} onWorldShown={setHasWorld} />
          </Dispensable>
        )}
        <ScreenAwake />
      </View>
    </SceneWindow>
  );
}

const overlay = { pointerEvents: "box-none", zIndex: 1 };

const styles = StyleSheet.create({
  scene: {
    flex: 1,
    minHeight: SMALLEST_STAGE.height,
    justifyContent: "space-between",
    overflow: "hidden",
  },
  top: overlay,
  centred: { alignItems: "center", pointerEvents: "box-none" },
  sound: { position: "absolute", right: SPACING.hair, top: 0 },
  bottom: { ...overlay, alignItems: "center" },
  notices: {
    gap: SPACING.tight,
    pointerEvents: "box-none",
    paddingVertical: SPACING.hair,
  },
});
