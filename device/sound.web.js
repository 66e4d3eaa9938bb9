import { SOUNDS } from "../assets/sounds/sounds";

const players = new Map();

/** Whether a sound would be heard now. Even a hidden tab plays, once its page has been touched. */
export function canPlaySound() {
  return navigator.userActivation?.hasBeenActive ?? true;
}

/** Fetches a sound of art/sounds ahead of its use, so that it plays without the network. */
export function prepareSound(name) {
  if (!players.has(name) || players.get(name).error)
    players.set(name, new Audio(SOUNDS[name]));
}

/** Plays a sound of art/sounds from its beginning. */
export function playSound(name) {
  prepareSound(name);
  const player = players.get(name);
  player.currentTime = 0;
  player.play().catch((error) => console.warn("No sound", error));
}
