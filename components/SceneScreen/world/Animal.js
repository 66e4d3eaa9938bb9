import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { POSE_STRIPS, SHEETS } from "../../../assets/scene/sheets";
import useWalk from "../../../hooks/SceneScreen/world/useWalk";
import { scarfOf } from "../../../rules/account/scarves";
import { depthAt, placedAt } from "../../../utils/world/layout";
import { ANIMAL_BOX, tagWidthAt } from "../../../utils/world/view";
import Dye from "../../shared/pictures/Dye";
import Moving from "../../shared/pictures/Moving";
import Sprite from "../../shared/pictures/Sprite";
import { fadeMs } from "./motion";
import NameTag from "./NameTag";
import Remark from "./Remark";
import Target from "./Target";

const BEATS_PER_FRAME = {
  idle: 2,
  walk: 1,
  carry: 1,
  read: 3,
  write: 3,
  type: 2,
  tea: 14,
  nap: 10,
  cheer: 2,
};
const STATE_WORDS = { focus: "working", break: "on a break", idle: "relaxing" };

// Nobody has chosen to leave when the connection drops, so nobody is seen to walk off.
const VANISHING = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: 300,
  animationFillMode: "forwards",
};

function Animal({
  walker,
  isFaded,
  isInSight,
  light,
  pixel,
  isStill,
  onPress,
  onFocus,
}) {
  const { member, pose, facing, temper, remark, isLeaving, isSettled } = walker;
  const walking = useWalk(walker, { pixel, isStill });
  const zIndex = depthAt((walker.y + (walker.leg?.from ?? walker).y) / 2);
  const strip = {
    ...POSE_STRIPS[pose],
    sheet: SHEETS[`${member.animal}-${light}`],
    pixel,
  };
  const sprite = (
    <Sprite
      {...strip}
      behind={
        <Dye
          {...strip}
          name={member.animal}
          scarf={scarfOf(member)}
          light={light}
        />
      }
      beatsPerFrame={BEATS_PER_FRAME[pose]}
      isBlink={pose === "idle" || pose === "read"}
      lead={temper}
      isHeld={!isInSight}
      fadeMs={fadeMs(isStill || !isInSight) / 4}
      // Mirrored, a sleeper's Z would read backwards.
      style={facing < 0 && pose !== "nap" && styles.mirrored}
    />
  );
  return (
    <Moving isHeld={!walker.leg} style={[styles.feet, { zIndex }, walking]}>
      {isLeaving ? (
        <Animated.View
          style={[
            placedAt(ANIMAL_BOX.x, ANIMAL_BOX.y, pixel),
            isFaded && VANISHING,
          ]}
        >
          {sprite}
        </Animated.View>
      ) : (
        <Target
          testID={`animal-${member.userId}`}
          label={`${member.displayName}${member.isMe ? " (you)" : ""}, ${STATE_WORDS[member.state]}`}
          box={ANIMAL_BOX}
          tag={
            isSettled && (
              <NameTag
                name={member.displayName}
                width={tagWidthAt(walker)}
                isMine={member.isMe}
                pixel={pixel}
              />
            )
          }
          pixel={pixel}
          onPress={() => onPress(member.userId)}
          onFocus={() => onFocus(walker.x)}
        >
          {sprite}
        </Target>
      )}
      {remark && <Remark remark={remark} facing={facing} pixel={pixel} />}
    </Moving>
  );
}

export default memo(Animal);

const styles = StyleSheet.create({
  feet: { position: "absolute" },
  mirrored: { transform: [{ scaleX: -1 }] },
});
