import { createAudioPlayer } from "expo-audio";

import { SOUNDS } from "../assets/sounds/sounds";
import { SECOND } from "../rules/time/units";
import { isInForeground, onForegroundChange } from "./appState";
import { mixOverMusic } from "./audioMode";

const LONGEST_SOUND = 5 * SECOND;

/** Whether a sound would be heard now. A phone plays only while the app `isSeen`. */
export function canPlaySound({ isSeen }) {
  return isSeen;
}

/** A phone has its sounds already. */
export function prepareSound() {}

// expo-audio pauses a player when the app leaves, and plays the rest on its return.
// Android holds a media session until it is released, and on a silenced phone never says that it is done.
function playOnce(player) {
  const stopWatching = onForegroundChange(discard);
  const timeout = setTimeout(discard, LONGEST_SOUND);
  function discard() {
    stopWatching();
    clearTimeout(timeout);
    player.remove();
    player.release();
  }
  player.play();
}

/** Plays a sound of art/sounds, over any music. iOS refuses during a call. */
export async function playSound(name) {
  try {
    await mixOverMusic();
    if (isInForeground()) playOnce(createAudioPlayer(SOUNDS[name]));
  } catch (error) {
    console.warn("No sound", error);
  }
}
