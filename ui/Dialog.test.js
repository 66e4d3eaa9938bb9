import { act, render, screen, within } from "@testing-library/react-native";
import {
  Keyboard,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import Dialog from "./Dialog";

const letLeave = () => act(() => jest.advanceTimersByTime(500));
const shownTitles = () =>
  screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props["aria-label"]);

function Dialogs({ titles }) {
  return titles.map((title) => (
    <Dialog key={title} icon="flag" tone="focus" title={title} buttons={[]} />
  ));
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  letLeave();
  jest.restoreAllMocks();
});

test("on iOS a second dialog waits until the first has left", () => {
  jest.replaceProperty(Platform, "OS", "ios");
  render(<Dialogs titles={["Report"]} />);
  screen.rerender(<Dialogs titles={["Still focusing?", "Report"]} />);
  letLeave();
  expect(shownTitles()).toEqual(["Report"]);
  screen.rerender(<Dialogs titles={["Still focusing?"]} />);
  expect(shownTitles()).toEqual([]);
  letLeave();
  expect(shownTitles()).toEqual(["Still focusing?"]);
});

test("on Android dialogs lie over each other", () => {
  jest.replaceProperty(Platform, "OS", "android");
  render(<Dialogs titles={["Report", "Still focusing?"]} />);
  expect(shownTitles()).toEqual(["Report", "Still focusing?"]);
});

test("its window has a root for gestures", () => {
  render(<Dialogs titles={["Report"]} />);
  const window = within(screen.UNSAFE_getByType(Modal));
  expect(window.UNSAFE_queryAllByType(GestureHandlerRootView)).toHaveLength(1);
});

test("it puts away a keyboard that was up before it", () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  render(<Dialogs titles={["Report"]} />);
  screen.rerender(<Dialogs titles={["Report"]} />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("a tall one stays clear of the status and home bars", () => {
  render(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <Dialogs titles={["Report"]} />
    </SafeAreaInsetsContext>,
  );
  const { paddingTop, paddingBottom } = StyleSheet.flatten(
    screen.UNSAFE_getByType(ScrollView).props.contentContainerStyle,
  );
  expect(paddingTop).toBeGreaterThan(59);
  expect(paddingBottom).toBeGreaterThan(34);
});
