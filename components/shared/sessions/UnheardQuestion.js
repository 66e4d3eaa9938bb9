import { useEffect, useState } from "react";

import { useOpenElsewhere } from "../../../hooks/shared/useOpenElsewhere";
import { hasUnheardMinutes } from "../../../rules/sessions/unheard";
import { mayRunOn } from "../../../stores/sessions/openElsewhere";
import {
  sessionsNearToday,
  useTodayStore,
} from "../../../stores/sessions/todayStore";
import EndQuestion from "./EndQuestion";

function runningIds() {
  return sessionsNearToday()
    .filter(mayRunOn)
    .map(({ id }) => id);
}

/**
 * Asks about today's minutes that only another device could vouch for. Render
 * `question`. `askFirst()` resolves with the ids of the open sessions that may
 * count, or with null if the member cancelled or trimmed their night away.
 */
export function useUnheardQuestion() {
  const [asking, setAsking] = useState(null);
  const [countedIds, setCountedIds] = useState([]);
  const session = useOpenElsewhere(
    (open, { today, now }) =>
      !countedIds.includes(open.id) && hasUnheardMinutes(open, today, now),
  );

  // An answer, or word from the other device, leaves nothing more to ask.
  useEffect(() => {
    if (asking && !session)
      asking.resolve(useTodayStore.getState().isNight ? runningIds() : null);
  }, [asking, session]);

  async function askFirst() {
    if (!session) return runningIds();
    const ids = await new Promise((resolve) => setAsking({ resolve }));
    setAsking(null);
    return ids;
  }

  const question = asking && session && (
    <EndQuestion
      key={session.id}
      session={session}
      reason="unheard"
      isElsewhere
      onKeep={() => setCountedIds([...countedIds, session.id])}
      onCancel={() => asking.resolve(null)}
    />
  );
  return { question, askFirst };
}
