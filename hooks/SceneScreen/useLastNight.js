import { useFireStore } from "../../stores/firewood/fireStore";
import { useFire, useUnblocked } from "../shared/useFire";

const NONE = [];

/** Whether the fire `wasLit` last night, with its `footprints`. A camp's is known once it has a `date`. */
export function useLastNight() {
  const { fire, footprints: todays, lastNight: solo } = useFire();
  const fetched = useFireStore(({ lastNight }) => lastNight);
  // Without today's footprints, what is held is of another camp or day.
  const night = fire && todays ? fetched : null;
  const footprints = useUnblocked(night?.footprints) ?? NONE;
  if (!fire) return { wasLit: solo.length > 0, footprints: solo };
  return { date: night?.date, wasLit: Boolean(night?.wasLit), footprints };
}
