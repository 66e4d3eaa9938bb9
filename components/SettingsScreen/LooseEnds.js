import { useUnsent } from "../../hooks/SettingsScreen/useUnsent";
import {
  selectCurrentSession,
  useHistoryStore,
} from "../../stores/sessions/historyStore";
import Words from "../../ui/Words";

/** What leaving would cut short: the running session, and all that is unsent, whose `fate` follows. */
export default function LooseEnds({ fate }) {
  const isRunning = useHistoryStore(selectCurrentSession) !== null;
  const unsent = useUnsent();
  return (
    <>
      {isRunning && (
        <Words kind="strong" isCentered>
          Your running session will end.
        </Words>
      )}
      {unsent.length > 0 && (
        <>
          <Words kind="strong" isCentered>
            {`Not sent to your account yet: ${unsent.join(", ")}.`}
          </Words>
          <Words kind="small" isCentered>
            {fate}
          </Words>
        </>
      )}
    </>
  );
}
