// One timer for all that moves, so that it all changes in the same display frame.
export const BEAT_MS = 125;

// A beat this near is struck early, to share a frame with something else.
const NEARLY_DUE_MS = 25;
// Aligned beats run this much behind, so that the next tick comes first and strikes its own.
const BEHIND_TICK_MS = 10;

const onBeats = new Set();
const onHalfBeats = new Set();
let lastBeatAt = 0;
let timer;

function schedule() {
  clearTimeout(timer);
  if (onBeats.size + onHalfBeats.size === 0) return;
  const untilBeat = lastBeatAt + BEAT_MS - performance.now();
  const untilHalfBeat = untilBeat - BEAT_MS / 2;
  timer =
    onHalfBeats.size > 0 && untilHalfBeat > NEARLY_DUE_MS
      ? setTimeout(strikeHalfBeat, untilHalfBeat)
      : setTimeout(strikeBeat, untilBeat);
}

function strikeHalfBeat() {
  onHalfBeats.forEach((listener) => listener());
  schedule();
}

function strikeBeat() {
  const [now, dueAt] = [performance.now(), lastBeatAt + BEAT_MS];
  // A timer's usual lateness mustn't add up, and missed beats aren't made up for.
  lastBeatAt = now - dueAt < NEARLY_DUE_MS ? Math.min(now, dueAt) : now;
  onBeats.forEach((listener) => listener());
  strikeHalfBeat();
}

function listen(listeners, listener) {
  if (onBeats.size + onHalfBeats.size === 0) lastBeatAt = performance.now();
  listeners.add(listener);
  schedule();
  return () => {
    listeners.delete(listener);
    schedule();
  };
}

/** Calls `listener` on each beat, and gives the way to stop. */
export function onBeat(listener) {
  return listen(onBeats, listener);
}

/** The same on each beat and halfway between, for what is quick and soon over. */
export function onHalfBeat(listener) {
  return listen(onHalfBeats, listener);
}

/** Calls `listener` once, on the next beat, and gives the way to call it off. */
export function onNextBeat(listener) {
  const stop = onBeat(() => {
    stop();
    listener();
  });
  return stop;
}

/** Counts beats from this moment, so that what happens every second from now falls on one. */
export function alignBeat() {
  const now = performance.now();
  if (lastBeatAt + BEAT_MS - now < NEARLY_DUE_MS) strikeBeat();
  lastBeatAt = now + BEHIND_TICK_MS;
  schedule();
}
