// A tap may close, move or remove what it hit. The shield keeps the second
// half of a double tap from whatever has taken its place.
import { useLayoutEffect } from "react";
import { create } from "zustand";

import { TOUCH_TARGET } from "../constants/spacing";
import BriefCover from "./BriefCover";

const useShieldStore = create(() => ({ raisings: 0, area: undefined }));

function raise(area) {
  useShieldStore.setState(({ raisings }) => ({ raisings: raisings + 1, area }));
}

/** Shields a finger's reach around a touch. */
export function shieldSpot({ pageX, pageY }) {
  raise({
    left: pageX - TOUCH_TARGET,
    top: pageY - TOUCH_TARGET,
    width: 2 * TOUCH_TARGET,
    height: 2 * TOUCH_TARGET,
  });
}

export function shieldScreen() {
  raise(undefined);
}

/** Shields the screen as the component appears, since no tap can yet be meant for it. */
export function useShieldOnArrival() {
  useLayoutEffect(shieldScreen, []);
}

/** Draws the shield. It lies on top in the app, and in each dialog, which is a window of its own. */
export default function TapShield() {
  const { raisings, area } = useShieldStore();
  return raisings > 0 && <BriefCover key={raisings} area={area} />;
}
