// Android repeats a player's file without a gap, and iOS queues its next copy ahead.
import { createAudioPlayer } from "expo-audio";

import { SOUNDS } from "../assets/ambience/sounds";
import { LOOP_FADE_MS } from "../constants/sound";
import { HOUR } from "../rules/time/units";
import { isInForeground, onForegroundChange } from "./appState";
import { mixOverMusic, playThroughSilence } from "./audioMode";

const FADE_STEPS = 16;

function startPlayer(name) {
  // Nothing reads its status, which it would send twice a second.
  const player = createAudioPlayer(SOUNDS[name], { updateInterval: HOUR });
  let [step, fading] = [0, null];

  // Timers stop in the background, and expo-audio would play the rest of a fade on its return.
  const stopWatching = onForegroundChange(discard);

  function discard() {
    if (step === null) return;
    step = null;
    clearInterval(fading);
    stopWatching();
    player.remove();
    player.release();
  }

  function fadeBy(change) {
    if (step === null) return;
    clearInterval(fading);
    fading = setInterval(() => {
      step += change;
      if (step <= 0) return discard();
      player.volume = step / FADE_STEPS;
      if (step === FADE_STEPS) clearInterval(fading);
    }, LOOP_FADE_MS / FADE_STEPS);
  }

  try {
    player.loop = true;
    player.volume = 0;
    player.play();
  } catch (error) {
    discard();
    throw error;
  }
  fadeBy(1);
  return () => fadeBy(-1);
}

/**
 * Fades in a loop of art/sounds over any music, and gives a function that fades it out.
 * `onHeard(isHeard)` says whether it plays: iOS refuses during a call.
 */
export function playLoop(name, onHeard) {
  const obeySilence = playThroughSilence();
  let [isWanted, fadeOut] = [true, null];

  mixOverMusic()
    .then(() => {
      if (!isWanted || !isInForeground()) return;
      fadeOut = startPlayer(name);
      onHeard(true);
    })
    .catch((error) => {
      console.warn("No ambient sound", error);
      if (isWanted) onHeard(false);
    });

  return () => {
    isWanted = false;
    obeySilence();
    fadeOut?.();
  };
}
