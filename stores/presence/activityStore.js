// What you are doing, for all that can follow the timer by a moment: your animal,
// your campmates and the screen's lock. A tap is drawn and stored before they stir.
import { create } from "zustand";

/** `state` is "focus", "break" or "idle". A rest is a break with no session. */
export const useActivityStore = create(() => ({
  state: "idle",
  hasSession: false,
}));
