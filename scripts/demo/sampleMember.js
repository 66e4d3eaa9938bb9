import { randomUUID } from "node:crypto";

import axios from "axios";
import { io } from "socket.io-client";

import {
  countOn,
  CHECK_IN_EVERY,
  LEAVING,
} from "../../rules/presence/presence.js";
import { HOUR, MINUTE, SECOND } from "../../rules/time/units.js";

// Much shorter than real ones, so that there is always something to watch.
const SECONDS_IN = {
  focus: [60, 200],
  break: [20, 50],
  idle: [15, 40],
  away: [20, 60],
};
// Time for the log's ceremony to end.
const FIRST_SPARK_AFTER = 6 * SECOND;
const NEXT_STATES = {
  focus: ["break", "break", "idle"],
  break: ["focus"],
  idle: ["focus", "focus", "away"],
  away: ["idle"],
};

export function between(least, most) {
  return least + Math.random() * (most - least);
}

export function pick(choices) {
  return choices[Math.floor(between(0, choices.length))];
}

/** A zone where it is about noon, so that a goal can have been met at any hour of ours. */
export function noonZone() {
  const hoursBehind = Math.floor((Date.now() / HOUR) % 24) - 12;
  return `Etc/GMT${hoursBehind < 0 ? "" : "+"}${hoursBehind}`;
}

/** Registers a scripted member, who does all things through the API as a phone would. */
export async function registerSampleMember(address, profile) {
  const timeZone = noonZone();
  const http = axios.create({ baseURL: address, proxy: false });
  const post = async (path, body = {}) => (await http.post(path, body)).data;
  const { token, profile: stored } = await post("/auth/register", {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
    profile,
    timeZone,
  });
  http.defaults.headers.Authorization = `Bearer ${token}`;

  let day = {
    state: "idle",
    todayMinutes: between(0, profile.goalMinutes * 0.8),
    at: Date.now(),
  };
  let socket, heartbeat, nextChange;
  const sparkTimers = [];

  function checkIn(state = day.state) {
    day = {
      state,
      todayMinutes: countOn(day, Date.now() - day.at) % (24 * 60),
      at: Date.now(),
    };
    const isLeaving = state === "away";
    socket?.emit("presence:update", {
      state: isLeaving ? "idle" : state,
      todayMinutes: day.todayMinutes,
      isLeaving,
    });
  }

  function turnTo(state, share = 1) {
    checkIn(state);
    const stay = between(...SECONDS_IN[state]) * SECOND * share;
    nextChange = setTimeout(() => turnTo(pick(NEXT_STATES[state])), stay);
  }

  async function addLog(comment) {
    const todayMinutes = profile.goalMinutes + between(1, 40);
    const eventAt = (kind, at) => ({
      id: randomUUID(),
      kind,
      at: new Date(at).toISOString(),
    });
    const events = [
      eventAt("start", Date.now() - todayMinutes * MINUTE),
      eventAt("finish", Date.now()),
    ];
    await post("/sessions/sync", {
      sessions: [{ id: randomUUID(), mode: "countUp", timeZone, events }],
    });
    await post("/firewood", { comment, timeZone });
    day = { ...day, todayMinutes, at: Date.now() };
    checkIn();
  }

  async function workAndGo() {
    await http.put("/presence", {
      state: "focus",
      todayMinutes: day.todayMinutes,
    });
    await http.put("/presence", LEAVING);
  }

  function start(state) {
    socket = io(address, {
      transports: ["websocket"],
      auth: { token },
      forceNew: true,
    });
    heartbeat = setInterval(checkIn, CHECK_IN_EVERY);
    turnTo(state, between(0.2, 1));
  }

  const spark = ({ id }) => http.put(`/firewood/${id}/spark`);

  /** Once started, sparks campmates' logs: each of them soon in `place` 0, and fewer and later in the places after. */
  function answerLogs(place) {
    socket.on("fire:level", ({ footprint }) => {
      if (!footprint || footprint.userId === stored.id) return;
      if (Math.random() > 1 / (place + 1)) return;
      const send = () =>
        spark(footprint).catch(({ message }) =>
          console.error(`A sample spark failed: ${message}`),
        );
      sparkTimers.push(
        setTimeout(send, FIRST_SPARK_AFTER + place * between(10, 40) * SECOND),
      );
    });
  }

  function stop() {
    sparkTimers.forEach(clearTimeout);
    clearInterval(heartbeat);
    clearTimeout(nextChange);
    socket?.close();
  }

  return {
    profile: stored,
    post,
    addLog,
    spark,
    answerLogs,
    workAndGo,
    start,
    stop,
  };
}
