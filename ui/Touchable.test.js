import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { DOUBLE_TAP } from "../constants/touch";
import BriefCover from "./BriefCover";
import TapShield from "./TapShield";
import Touchable from "./Touchable";

function tap(name, timeStamp, pageY = 200) {
  fireEvent.press(screen.getByRole("button", { name }), {
    timeStamp,
    nativeEvent: { pageX: 100, pageY },
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ["shielded", 2],
  ["ignored", 2],
  ["counts", 3],
])("a double tap and a later one, %s, act %i times", (secondTap, times) => {
  const onPress = jest.fn();
  render(<Touchable label="Go" secondTap={secondTap} onPress={onPress} />);
  for (const timeStamp of [1000, 1120, 1000 + DOUBLE_TAP]) tap("Go", timeStamp);
  expect(onPress).toHaveBeenCalledTimes(times);
});

test("a button that has moved takes a tap at its new place at once", () => {
  const onPress = jest.fn();
  render(<Touchable label="Retry" onPress={onPress} />);
  tap("Retry", 1000);
  tap("Retry", 1200, 260);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test("a tap's place is covered for the length of a double tap", () => {
  render(
    <>
      <Touchable label="Remove" />
      <TapShield />
    </>,
  );
  tap("Remove", 1000);
  const cover = () => screen.UNSAFE_getByType(BriefCover).children;
  expect(cover()[0].props.style).toContainEqual({
    left: 56,
    top: 156,
    width: 88,
    height: 88,
  });
  act(() => jest.advanceTimersByTime(DOUBLE_TAP));
  expect(cover()).toEqual([]);
});
