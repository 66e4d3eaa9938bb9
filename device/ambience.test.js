import { mockSoundAndHaptics } from "../test/support/nativeAudio";

function startPhone(os) {
  jest.resetModules();
  const speaker = mockSoundAndHaptics({ os });
  const listeners = new Set();
  jest.doMock("./appState", () => ({
    isInForeground: () => true,
    onForegroundChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  }));
  return {
    speaker,
    ...require("./ambience"),
    ...require("./sound"),
    leave: () => listeners.forEach((listener) => listener(false)),
  };
}

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(["ios", "android"])("on %s", (os) => {
  test("a loop fades in over music, and is released once it has faded out", async () => {
    const { speaker, playLoop } = startPhone(os);
    const stop = playLoop("stream", () => {});
    await pass(400);
    const [player] = speaker.players;
    expect(player).toMatchObject({ loop: true, playing: true, volume: 0.5 });
    await pass(5000);
    expect(player.volume).toBe(1);
    expect(speaker.hasStoppedMusic).toBeUndefined();
    stop();
    await pass(400);
    expect(player.volume).toBe(0.5);
    await pass(400);
    expect(speaker.players.size).toBe(0);
  });

  test("leaving the app releases it at once, and stopping it then is harmless", async () => {
    const { speaker, playLoop, leave } = startPhone(os);
    const stop = playLoop("stream", () => {});
    await pass(100);
    leave();
    expect(speaker.players.size).toBe(0);
    stop();
    expect(jest.getTimerCount()).toBe(0);
  });

  test("one that is stopped before it starts never plays", async () => {
    const { speaker, playLoop } = startPhone(os);
    playLoop("stream", () => {})();
    await pass(100);
    expect(speaker.heard).toEqual([]);
  });

  test("a silenced phone plays it, and is silent again afterwards", async () => {
    const { speaker, playLoop, playSound } = startPhone(os);
    speaker.isSilenced = true;
    const stop = playLoop("fire", () => {});
    await pass(100);
    stop();
    await playSound("chime");
    expect(speaker.heard).toEqual(["fire"]);
  });
});

test("during a call, iOS's refusal is told and leaves no player", async () => {
  const { speaker, playLoop } = startPhone("ios");
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const onHeard = jest.fn();
  speaker.isOnCall = true;
  playLoop("stream", onHeard);
  await pass(100);
  expect(onHeard.mock.calls).toEqual([[false]]);
  expect(speaker.players.size).toBe(0);
});
