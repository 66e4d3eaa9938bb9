// iOS refuses a modal while another is up or leaving, and React Native never tries it again.
import { useId, useLayoutEffect } from "react";
import { Platform } from "react-native";
import { create } from "zustand";

// An unmounted modal can't tell when it has gone. With no animation, that takes a frame or two.
const TIME_TO_LEAVE = 100;

const useQueueStore = create(() => ({ ids: [] }));

function join(id) {
  useQueueStore.setState(({ ids }) => ({ ids: [...ids, id] }));
}

function leave(id) {
  useQueueStore.setState(({ ids }) => ({
    ids: ids.filter((_, index) => index !== ids.indexOf(id)),
  }));
}

/** Whether a dialog may show. On iOS they show one at a time, in the order that they came. */
export function useDialogTurn() {
  const id = useId();
  const mustQueue = Platform.OS === "ios";
  useLayoutEffect(() => {
    if (!mustQueue) return;
    join(id);
    return () => void setTimeout(() => leave(id), TIME_TO_LEAVE);
  }, [id, mustQueue]);
  return useQueueStore(({ ids }) => !mustQueue || ids[0] === id);
}
