// The member's own log: the comment being written, and its sending.
import { newId } from "../../device/ids";
import { hasAddedLog } from "../../rules/firewood/firewood";
import { cleanText } from "../../rules/input/text";
import { formatHoursAndMinutes } from "../../rules/time/durations";
import { toIsoTime } from "../../rules/time/units";
import { changeAccount, useAccountStore } from "../account/accountStore";
import {
  refreshMember,
  sendProfile,
  useMemberStore,
} from "../account/memberStore";
import { createPerAccountStore } from "../account/perAccountStores";
import { callApi } from "../api/callApi";
import { ignoreApiError } from "../api/ignoreApiError";
import { addSoloLog } from "../nights/soloLogs";
import { syncToday } from "../sessions/syncStore";
import { readClock, updateClock } from "../timer/clockStore";
import { takeFireLevel, takeFootprint, useFireStore } from "./fireStore";

const NOTHING_UNSENT = { draftComment: "", logAttempt: null };

/**
 * `problem` is { message, date }. The account store keeps the `draftComment`, and
 * the `logAttempt` of a send without an answer, so a retry that day makes one log.
 */
export const useFirewoodStore = createPerAccountStore(() => ({
  isSending: false,
  problem: null,
}));

export function keepDraft(draftComment) {
  changeAccount(() => ({ draftComment }));
  useFirewoodStore.setState({ problem: null });
}

/** Ends an attempt once the server tells of that day's log. A draft that wasn't that log stays. */
export function settleLogAttempt() {
  const { draftComment, logAttempt } = useAccountStore.getState();
  const { lastFootprint } = useMemberStore.getState();
  if (useFirewoodStore.getState().isSending || !logAttempt) return;
  if (!hasAddedLog(lastFootprint?.date, logAttempt.date)) return;
  const isPublished = lastFootprint.comment === cleanText(draftComment);
  changeAccount(() => (isPublished ? NOTHING_UNSENT : { logAttempt: null }));
  useFirewoodStore.setState({ problem: null });
}

function describe({ code, message, details }) {
  if (code === "offline")
    return "It couldn’t be sent. Your comment is kept, so try again when you are back online.";
  if (code !== "daytime") return message;
  return `The camp counts ${formatHoursAndMinutes(details.minutesLeft)} more until your night. Check the phone’s clock, and try again soon.`;
}

function addInMeadow(comment) {
  const isAdded = addSoloLog(comment);
  if (isAdded) keepDraft("");
  return isAdded;
}

/** Adds today's log, in the camp or the meadow, with a valid comment, counting the open sessions of `runningIds`. Resolves with whether this call added it. */
export async function addFirewood(comment, runningIds) {
  if (useFirewoodStore.getState().isSending) return false;
  if (!useAccountStore.getState().camp) return addInMeadow(comment);
  const { today } = readClock();
  const { logAttempt } = useAccountStore.getState();
  const id = logAttempt?.date === today ? logAttempt.id : newId();
  changeAccount(() => ({
    draftComment: comment,
    logAttempt: { id, date: today },
  }));
  useFirewoodStore.setState({ isSending: true, problem: null });
  try {
    // The server works out night from the goal and the sessions that it has.
    await Promise.all([sendProfile(), syncToday()]);
    const fireBefore = useFireStore.getState().fire;
    const { now, timeZone, dayEndHour } = updateClock({ rereadZone: true });
    const { footprint, ...fire } = await callApi("POST /firewood", {
      body: {
        id,
        comment,
        timeZone,
        dayEndHour,
        sentAt: toIsoTime(now),
        runningIds,
      },
    });
    noteOwnLog(footprint);
    // If the socket has spoken since, its count is the newer.
    if (fireBefore === useFireStore.getState().fire)
      takeFireLevel({ campId: footprint.campId, ...fire });
    takeFootprint(footprint);
    changeAccount(() => NOTHING_UNSENT);
    useFirewoodStore.setState(useFirewoodStore.getInitialState());
    return true;
  } catch (error) {
    useFirewoodStore.setState({
      isSending: false,
      problem: { message: describe(error), date: today },
    });
    if (["already_added", "no_camp"].includes(error.code))
      refreshMember().catch(ignoreApiError);
    // The socket may have told of the log whose reply was lost.
    settleLogAttempt();
    return false;
  }
}

/** Takes a log of the member's own that was heard of live, perhaps added from another phone. */
export function noteOwnLog(footprint) {
  useMemberStore.setState({
    lastLogDate: footprint.date,
    lastFootprint: footprint,
  });
}
