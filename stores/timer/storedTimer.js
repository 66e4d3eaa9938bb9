// What the timer remembers between sessions: the last end, the rest and the set.
import { TIMER } from "../../rules/storage/storedData";
import { createStoredStore } from "../storage/createStoredStore";

export const storedTimer = createStoredStore(TIMER);
export const { useStore: useTimerStore, change: changeTimer } = storedTimer;
