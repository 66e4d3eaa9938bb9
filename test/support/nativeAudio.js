// expo-audio and expo-haptics, as their Swift and Kotlin behave.

/** Mocks both for one life of a pretend phone, and gives what they did. `isOnCall` and `isSilenced` may be set on it. */
export function mockSoundAndHaptics(phone) {
  const speaker = { heard: [], haptics: [], players: new Set() };
  let mode = { playsInSilentMode: phone.os === "android" };

  function createAudioPlayer(source) {
    const player = {
      source,
      play() {
        if (phone.os === "ios" && speaker.isOnCall)
          throw new Error("Session activation failed");
        if (mode.interruptionMode !== "mixWithOthers")
          speaker.hasStoppedMusic = true;
        if (speaker.isSilenced && !mode.playsInSilentMode) return;
        speaker.heard.push(source);
        player.playing = true;
      },
      remove() {
        if (!speaker.players.has(player))
          throw new Error("Cannot use shared object that was already released");
      },
      release: () => speaker.players.delete(player),
    };
    speaker.players.add(player);
    return player;
  }

  async function setAudioModeAsync(wanted) {
    const needsPlayback =
      wanted.interruptionMode === "duckOthers" || wanted.shouldPlayInBackground;
    if (phone.os === "ios" && !wanted.playsInSilentMode && needsPlayback)
      throw new Error("Impossible audio mode");
    mode = { playsInSilentMode: phone.os === "android", ...wanted };
  }

  async function notificationAsync(type) {
    if (!["success", "warning", "error"].includes(type))
      throw new Error(`'type' must be a notification type: ${type}`);
    speaker.haptics.push(type);
  }

  jest.doMock("expo-audio", () => ({ createAudioPlayer, setAudioModeAsync }));
  jest.doMock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    notificationAsync,
  }));
  // Jest gives every asset the same number.
  jest.doMock("../../assets/sounds/sounds", () => ({
    SOUNDS: { chime: "chime", restOver: "restOver" },
  }));
  jest.doMock("../../assets/ambience/sounds", () => ({
    SOUNDS: { stream: "stream", fire: "fire" },
  }));
  return speaker;
}
