import { useUnsent } from "../../hooks/SettingsScreen/useUnsent";
import { isWatched } from "../../rules/sessions/watching";
import {
  selectCurrentSession,
  useHistoryStore,
} from "../../stores/sessions/historyStore";
import Words from "../../ui/Words";

/** What leaving would cut short: the running session, and all that is unsent, whose `fate` follows. */
export default function LooseEnds({ fate }) {
  const session = useHistoryStore(selectCurrentSession);
  const unsent = useUnsent();
  const sentences = [
    session &&
      (isWatched(session)
        ? "Your session keeps running on your other device."
        : "Your running session will end."),
    unsent.length > 0 &&
      `Not sent to your account yet: ${unsent.join(", ")}. ${fate}`,
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return <Words isCentered>{sentences.join(" ")}</Words>;
}
