import { timeCovered } from "../../rules/records/lifetime";
import { focusSpans, startOf } from "../../rules/sessions/session";
import { dayAt } from "../../rules/time/memberDay";
import { wholeMinutes } from "../../rules/time/units";
import { useAccountStore } from "../account/accountStore";
import { oneAtATime } from "../api/oneAtATime";
import { readClock } from "../timer/clockStore";
import { mapHistory } from "./wholeHistory";

/** The member's { minutes, firstDate } over all time. It reads every month. */
export const countLifetime = oneAtATime(async () => {
  const { accountId } = useAccountStore.getState();
  const { now } = readClock();
  const months = await mapHistory(
    accountId,
    (sessions) => ({
      spans: sessions.flatMap((session) => focusSpans(session, now)),
      first: sessions[0],
    }),
    () => {},
  );
  const first = months.find((month) => month.first)?.first;
  return {
    minutes: wholeMinutes(timeCovered(months.flatMap(({ spans }) => spans))),
    firstDate: first && dayAt(startOf(first), first),
  };
});
