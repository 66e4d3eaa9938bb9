// The member's own log: the comment being written, and its sending.
import { newId } from "../../device/ids";
import { toIsoTime } from "../../rules/time/units";
import {
  refreshMember,
  sendProfile,
  useMemberStore,
} from "../account/memberStore";
import { createPerAccountStore } from "../account/perAccountStores";
import { callApi } from "../api/callApi";
import { ignoreApiError } from "../api/ignoreApiError";
import { syncChanges } from "../sessions/syncStore";
import { readClock, updateClock } from "../timer/clockStore";
import { takeFireLevel, takeFootprint, useFireStore } from "./fireStore";

/** `draft` outlives the sheet, and `attempt` a failed send, so a retry that day makes one log. */
export const useFirewoodStore = createPerAccountStore(() => ({
  draft: "",
  attempt: null,
  isSending: false,
  problem: null,
}));

export function keepDraft(draft) {
  useFirewoodStore.setState({ draft, problem: null });
}

function describe({ code, message, details }) {
  if (code === "offline")
    return "It couldn’t be sent. Your comment is kept, so try again when you are back online.";
  if (code !== "daytime") return message;
  return `The camp counts ${details.minutesLeft} min more until your night. Check the phone’s clock, and try again soon.`;
}

/** Adds today's log with a valid comment. Resolves with whether this call added it. */
export async function addFirewood(comment) {
  if (useFirewoodStore.getState().isSending) return false;
  const { today } = readClock();
  const { attempt } = useFirewoodStore.getState();
  const id = attempt?.date === today ? attempt.id : newId();
  useFirewoodStore.setState({
    attempt: { id, date: today },
    isSending: true,
    problem: null,
  });
  try {
    // The server works out night from the goal and the sessions that it has.
    await Promise.all([sendProfile(), syncChanges()]);
    const fireBefore = useFireStore.getState().fire;
    const { now, timeZone } = updateClock({ rereadZone: true });
    const { footprint, ...fire } = await callApi("POST /firewood", {
      body: { id, comment, timeZone, sentAt: toIsoTime(now) },
    });
    noteOwnLog(footprint);
    // If the socket has spoken since, its count is the newer.
    if (fireBefore === useFireStore.getState().fire)
      takeFireLevel({ campId: footprint.campId, ...fire });
    takeFootprint(footprint);
    useFirewoodStore.setState(useFirewoodStore.getInitialState());
    return true;
  } catch (error) {
    useFirewoodStore.setState({ isSending: false, problem: describe(error) });
    if (["already_added", "no_camp"].includes(error.code))
      refreshMember().catch(ignoreApiError);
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
