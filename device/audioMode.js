// A phone has one audio mode for all of the app's sounds.
import { setAudioModeAsync } from "expo-audio";

let askedForCount = 0;

/** Sound that the user turned on plays on a silenced phone, as music does. Gives a function that ends this. */
export function playThroughSilence() {
  askedForCount++;
  return () => askedForCount--;
}

/** Left to their defaults, both systems stop the user's music, and Android plays on a silenced phone. */
export function mixOverMusic() {
  return setAudioModeAsync({
    interruptionMode: "mixWithOthers",
    playsInSilentMode: askedForCount > 0,
    shouldPlayInBackground: false,
  });
}
