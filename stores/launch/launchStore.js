import { create } from "zustand";

export const useLaunchStore = create(() => ({ isTimerReady: false }));
