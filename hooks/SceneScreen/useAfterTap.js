import { useSettled } from "../shared/useSettled";

const TAP_SETTLES_IN = 80;

/** A value as it was a moment ago, so that drawing it waits until a tap has been answered and stored. */
export function useAfterTap(value) {
  return useSettled(value, TAP_SETTLES_IN);
}
