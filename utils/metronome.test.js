import { alignBeat, onBeat, onHalfBeat } from "./metronome";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function timesOf(listen) {
  const [start, times] = [performance.now(), []];
  const stop = listen(() => times.push(performance.now() - start));
  return { times, stop };
}

test("late joiners share the beat, and no timer outlives the last listener", () => {
  const first = timesOf(onBeat);
  jest.advanceTimersByTime(100);
  const quick = timesOf(onHalfBeat);
  jest.advanceTimersByTime(160);
  expect(first.times).toEqual([125, 250]);
  expect(quick.times).toEqual(
    [25, 87, 150].map((at) => expect.closeTo(at, -0.5)),
  );
  [first, quick].forEach(({ stop }) => stop());
  alignBeat();
  expect(jest.getTimerCount()).toBe(0);
});

test.each([10, 60, 110])(
  "a tick that begins %i ms after a beat is on one from then on",
  (offset) => {
    const { times, stop } = timesOf(onBeat);
    jest.advanceTimersByTime(offset);
    for (let second = 0; second < 3; second++) {
      alignBeat();
      jest.advanceTimersByTime(1000);
    }
    stop();
    expect(times).toEqual(
      expect.arrayContaining([1000, 2000, 3000].map((at) => at + offset)),
    );
    expect(times.filter((at) => at > offset)).toHaveLength(24);
  },
);
