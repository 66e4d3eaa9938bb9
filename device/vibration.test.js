import { vibrate } from "./vibration";

const mockBuzz = jest.fn();
jest.unmock("react-native/Libraries/Vibration/Vibration");
jest.mock("react-native/Libraries/Vibration/NativeVibration", () => ({
  __esModule: true,
  default: { vibrate: mockBuzz },
}));

test("React Native's own iOS code buzzes twice", () => {
  jest.useFakeTimers();
  vibrate();
  jest.advanceTimersByTime(5000);
  expect(mockBuzz).toHaveBeenCalledTimes(2);
});
