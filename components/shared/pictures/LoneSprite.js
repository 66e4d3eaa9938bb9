import useWantsStillness from "../../../hooks/SceneScreen/world/useWantsStillness";
import { useClockStore } from "../../../stores/timer/clockStore";
import Beat from "./Beat";
import Sprite from "./Sprite";

/** A Sprite outside the scene. It keeps the same beat. */
export default function LoneSprite(sprite) {
  const wantsStillness = useWantsStillness();
  const isInForeground = useClockStore((clock) => clock.isInForeground);
  return (
    <Beat isStill={wantsStillness || !isInForeground}>
      <Sprite {...sprite} />
    </Beat>
  );
}
