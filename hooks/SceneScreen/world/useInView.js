import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import {
  cameraRange,
  countBeyond,
  tracesInView,
  walkersInView,
} from "../../../utils/world/view";

function useSteady(value) {
  return useShallow((same) => same)(value);
}

/** What a `view` shows of the camp's life. Each part stays the same object while its contents do. */
export default function useInView({ seats, walkers }, traces, view) {
  return {
    walkers: useSteady(
      useMemo(() => walkersInView(walkers, view), [walkers, view]),
    ),
    traces: useSteady(tracesInView(traces, seats, view)),
    beyond: useSteady(useMemo(() => countBeyond(seats, view), [seats, view])),
    range: useSteady(
      useMemo(
        () => cameraRange(seats, (view.right - view.left) / 2),
        [seats, view],
      ),
    ),
  };
}
