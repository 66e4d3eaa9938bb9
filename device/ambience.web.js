// An <audio> element, which expo-audio uses here, leaves a gap at each repeat. Web Audio doesn't.
import { SOUNDS } from "../assets/ambience/sounds";
import { LOOP_FADE_MS, LOOP_RATE } from "../constants/sound";
import { SECOND } from "../rules/time/units";

const GESTURES = ["click", "keyup"];
const FADE_TIME_CONSTANT = LOOP_FADE_MS / SECOND / 5;

// One for the page's life, as Safari asks for a fresh tap for each.
let context = null;
let loopCount = 0;

function wake() {
  if (loopCount > 0 && context.state !== "running") context.resume();
}

function openContext() {
  // At the files' own rate, since resampling a file would blur its two ends.
  context = new AudioContext({
    sampleRate: LOOP_RATE,
    latencyHint: "playback",
  });
  for (const gesture of GESTURES)
    window.addEventListener(gesture, wake, { capture: true });
}

async function fetchLoop(name) {
  const reply = await fetch(SOUNDS[name]);
  if (!reply.ok) throw new Error(`${name} was answered with ${reply.status}`);
  return context.decodeAudioData(await reply.arrayBuffer());
}

/**
 * Fades in a loop of art/sounds, and gives a function that fades it out. `onHeard(isHeard)` says
 * whether it plays: its download may fail, and after a reload it waits for a tap or a key.
 */
export function playLoop(name, onHeard) {
  if (!context) openContext();
  loopCount++;
  context.resume();

  const source = new AudioBufferSourceNode(context, { loop: true });
  const volume = new GainNode(context, { gain: 0 });
  const fadeTo = (level) =>
    volume.gain.setTargetAtTime(level, context.currentTime, FADE_TIME_CONSTANT);
  const report = () => onHeard(context.state === "running");
  let isWanted = true;

  fetchLoop(name)
    .then((buffer) => {
      if (!isWanted) return;
      source.buffer = buffer;
      source.connect(volume).connect(context.destination);
      source.start();
      fadeTo(1);
      context.addEventListener("statechange", report);
      report();
    })
    .catch((error) => {
      console.warn("No ambient sound", error);
      if (isWanted) onHeard(false);
    });

  return () => {
    isWanted = false;
    loopCount--;
    context.removeEventListener("statechange", report);
    fadeTo(0);
    setTimeout(() => {
      if (source.buffer) source.stop();
      volume.disconnect();
      // A running context keeps the speaker awake, even in silence.
      if (loopCount === 0) context.suspend();
    }, LOOP_FADE_MS);
  };
}
