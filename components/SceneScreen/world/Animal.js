import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { steps } from "react-native-reanimated";

import { POSE_STRIPS, SHEETS } from "../../../assets/scene/sheets";
import { depthAt, placedAt } from "../../../utils/world/layout";
import { ANIMAL_BOX } from "../../../utils/world/view";
import Sprite from "../../shared/pictures/Sprite";
import { fadeMs, shifted } from "./motion";
import NameTag from "./NameTag";
import Target from "./Target";

const FRAME_MS = {
  idle: 220,
  walk: 150,
  carry: 120,
  read: 420,
  write: 420,
  type: 260,
  tea: 1800,
  nap: 1300,
};
const STATE_WORDS = { focus: "working", break: "on a break", idle: "relaxing" };

// Nobody has chosen to leave when the connection drops, so nobody is seen to walk off.
const VANISHING = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: 300,
  animationFillMode: "forwards",
};

function placement({ x, y, leg }, pixel) {
  if (!leg) return { ...shifted(x, y, pixel), zIndex: depthAt(y) };
  const from = shifted(leg.from.x, leg.from.y, pixel);
  return {
    ...from,
    zIndex: depthAt((y + leg.from.y) / 2),
    animationName: { from, to: shifted(x, y, pixel) },
    animationDuration: leg.ms,
    animationTimingFunction: steps(leg.pixels),
    animationFillMode: "both",
  };
}

function Animal({ walker, isFaded, light, pixel, isStill, onPress, onFocus }) {
  const { member, pose, facing, temper, isLeaving, isSettled } = walker;
  const sprite = (
    <Sprite
      {...POSE_STRIPS[pose]}
      sheet={SHEETS[`${member.animal}-${light}`]}
      pixel={pixel}
      frameMs={FRAME_MS[pose]}
      isBlink={pose === "idle" || pose === "read"}
      lead={temper}
      isStill={isStill}
      fadeMs={fadeMs(isStill) / 4}
      // Mirrored, a sleeper's Z would read backwards.
      style={facing < 0 && pose !== "nap" && styles.mirrored}
    />
  );
  return (
    <Animated.View style={[styles.feet, placement(walker, pixel)]}>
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
          pixel={pixel}
          onPress={() => onPress(member.userId)}
          onFocus={() => onFocus(walker.x)}
        >
          {sprite}
        </Target>
      )}
      {isSettled && (
        <NameTag name={member.displayName} isMine={member.isMe} pixel={pixel} />
      )}
    </Animated.View>
  );
}

export default memo(Animal);

const styles = StyleSheet.create({
  feet: { position: "absolute" },
  mirrored: { transform: [{ scaleX: -1 }] },
});
