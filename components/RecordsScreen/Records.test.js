import { fireEvent, render, screen } from "@testing-library/react-native";

import { storeSessions } from "../../device/sessionArchive";
import { updateClock } from "../../stores/timer/clockStore";
import { sessionOf, tokyo } from "../../test/support/sessions";
import Records from "./Records";

jest.mock("../../ui/Icon", () => () => null);
jest.mock("@react-navigation/native", () => ({ useNavigation: () => ({}) }));
jest.mock("../../device/clock", () => ({
  currentTimeZone: () => "Asia/Tokyo",
}));
jest.mock("../../device/clockHabit", () => ({ uses24HourClock: () => false }));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: size(900),
    measureFirstChildLayout: size(900),
    measureItemLayout: size(80),
  };
});

test("on a phone, a touch reads a bar, and a bare time is taken as the likely half of the day", async () => {
  jest.useFakeTimers({ now: tokyo("23:00") });
  updateClock();
  await storeSessions([
    sessionOf({ start: tokyo("21:00"), end: tokyo("21:25") }),
  ]);
  render(<Records />);
  const bars = await screen.findByTestId("bar-chart");
  fireEvent(bars, "pressIn", { nativeEvent: { locationX: 40, locationY: 60 } });
  fireEvent.press(bars);
  expect(screen.getByTestId("bar-chart-reading")).toHaveTextContent(
    "Wed 6 Jan: 0 min, goal 1 h",
  );

  fireEvent.press(
    await screen.findByRole("button", { name: /9:00 pm – 9:25 pm/ }),
  );
  fireEvent.changeText(screen.getByLabelText("End time"), "940");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  expect(await screen.findByText("9:00 pm – 9:40 pm")).toBeOnTheScreen();
});
