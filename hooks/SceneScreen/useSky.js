import { useTodayStore } from "../../stores/sessions/todayStore";
import { useProfileStore } from "../../stores/settings/profileStore";

export function useSky() {
  const { isKnown, minutes, isNight } = useTodayStore();
  const goalMinutes = useProfileStore((profile) => profile.goalMinutes);
  return { isKnown, isNight, dayProgress: Math.min(1, minutes / goalMinutes) };
}
