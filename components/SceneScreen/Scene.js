import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/spacing";
import { useScreenAwake } from "../../hooks/SceneScreen/useScreenAwake";
import { useStage } from "../../hooks/SceneScreen/useStage";
import { placeParts } from "../../utils/placeParts";
import { SMALLEST_STAGE } from "../../utils/stage";
import Dispensable from "../shared/faults/Dispensable";
import MissingPartNotice from "../shared/faults/MissingPartNotice";
import StorageNotice from "../shared/notices/StorageNotice";
import Controls from "./Controls";
import Dial from "./Dial";
import MeadowStill from "./MeadowStill";
import { ArtPixel } from "./pixels/ArtPixel";
import SceneHeader from "./SceneHeader";
import SceneWindow from "./SceneWindow";
import TimerNote from "./TimerNote";

function ScreenAwake() {
  useScreenAwake();
  return null;
}

function Placed({ at: { top, right, bottom, left }, style, ...props }) {
  return (
    <View
      style={[styles.placed, { top, right, bottom, left }, style]}
      {...props}
    />
  );
}

/** A `Part` that the timer can do without, once it has arrived. */
function Extra({ Part, at, ...props }) {
  if (!Part) return null;
  return (
    <Placed at={at}>
      <Dispensable>
        <Part {...props} />
      </Dispensable>
    </Placed>
  );
}

/** The timer over the scenery. The parts that it is given arrive after the first frame. */
export default function Scene({
  Scenery,
  Company,
  SubjectChip,
  SoundToggle,
  Hint,
  Notices = StorageNotice,
}) {
  const room = useStage();
  const { size, stage, layout, isCramped } = room;
  const [hasWorld, setHasWorld] = useState(false);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const places = useMemo(
    () => placeParts({ ...room, noticesHeight }),
    [room, noticesHeight],
  );
  const isTight = stage.shape === "small";
  return (
    <SceneWindow isCramped={isCramped}>
      <ArtPixel value={layout.pixel}>
        <View style={styles.scene}>
          <Dispensable>
            <MeadowStill size={size} stage={stage} isCovered={hasWorld} />
          </Dispensable>
          <Placed at={places.header}>
            <SceneHeader
              Company={Company}
              height={places.header.height}
              placeWidth={places.placeWidth}
            />
          </Placed>
          <Placed
            at={places.notices}
            style={styles.notices}
            onLayout={({ nativeEvent }) =>
              setNoticesHeight(nativeEvent.layout.height)
            }
          >
            <Dispensable>
              <Notices />
            </Dispensable>
            <MissingPartNotice />
          </Placed>
          <Placed at={places.dial}>
            <Dial size={places.dial.size} />
          </Placed>
          <Extra Part={SubjectChip} at={places.subject} isTight={isTight} />
          <Extra
            Part={TimerNote}
            at={places.note}
            isTight={stage.shape !== "tall" && size.width < 760}
          />
          <Placed at={places.controls}>
            <Controls {...places.controls.sizes} />
          </Placed>
          <Extra Part={SoundToggle} at={places.sound} />
          <Extra Part={Hint} at={places.hint} />
          {/* Last, so that the keyboard and screen readers reach the timer first. */}
          {Scenery && (
            <Dispensable>
              <Scenery stage={stage} onWorldShown={setHasWorld} />
            </Dispensable>
          )}
          <ScreenAwake />
        </View>
      </ArtPixel>
    </SceneWindow>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, minHeight: SMALLEST_STAGE.height, overflow: "hidden" },
  placed: {
    alignItems: "center",
    pointerEvents: "box-none",
    position: "absolute",
    zIndex: 1,
  },
  notices: { alignItems: "stretch", gap: SPACING.tight },
});
