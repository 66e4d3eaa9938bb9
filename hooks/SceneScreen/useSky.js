import { useProfileStore } from "../../stores/profileStore";
import { useTodayStore } from "../../stores/todayStore";

export function useSky() {
  const { isKnown, minutes, isNight } = useTodayStore();
  const goalMinutes = useProfileStore((profile) => profile.goalMinutes);
  return { isKnown, isNight, dayProgress: Math.min(1, minutes / goalMinutes) };
}
