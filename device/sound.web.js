import { SOUNDS } from "../assets/sounds/sounds";

const players = new Map();

/** Whether a sound would be heard now. Even a hidden tab plays, once its page has been touched. */
export function canPlaySound() {
  return navigator.userActivation?.hasBeenActive ?? true;
}

/** Fetches a sound of art/sounds ahead of its use, so that it plays without the network. */
export function prepareSound(name) {
  if (players.has(name) && !players.get(name).error) return;
  const player = new Audio(SOUNDS[name]);
  // Chromium wakes the speaker for a player that has only loaded, unless it is muted.
  player.muted = true;
  players.set(name, player);
}

/** Plays a sound of art/sounds from its beginning. */
export function playSound(name) {
  prepareSound(name);
  const player = players.get(name);
  player.muted = false;
  player.currentTime = 0;
  player.play().catch((error) => console.warn("No sound", error));
}
