import { create } from "zustand";

/** Whether a newcomer's hint shows on the Scene, or is about to. */
export const useHintStore = create(() => ({ isHinting: false }));
