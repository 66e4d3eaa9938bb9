import { alignBeat, onBeat, onHalfBeat, onNextBeat } from "./metronome";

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
    alignBeat();
    stop();
    expect(times).toEqual(
      expect.arrayContaining([1000, 2000, 3000].map((at) => at + offset)),
    );
    expect(times.filter((at) => at > offset)).toHaveLength(24);
  },
);

test("a tick that is a little late still shares its beat", () => {
  const { times, stop } = timesOf(onBeat);
  alignBeat();
  jest.advanceTimersByTime(1006);
  alignBeat();
  stop();
  expect(times.slice(7)).toEqual([1006]);
});

test("the next beat is told once, and leaves no timer", () => {
  const { times } = timesOf(onNextBeat);
  jest.advanceTimersByTime(1000);
  expect(times).toEqual([125]);
  expect(jest.getTimerCount()).toBe(0);
});
