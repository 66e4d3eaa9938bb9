import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { useAlertsStore } from "../../stores/timer/alertsStore";
import { useTimerStore } from "../../stores/timer/timerStore";
import NotificationsSection from "./NotificationsSection";

jest.mock("../../ui/Icon", () => () => null);

function show(permission, hasAskedForAlerts) {
  useAlertsStore.setState({ permission });
  useTimerStore.setState({ hasAskedForAlerts });
  render(<NotificationsSection />);
}

test("a refused permission leads to the system's settings", () => {
  show("denied", true);
  fireEvent.press(screen.getByRole("button", { name: "Open system settings" }));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("one that Android calls denied before any asking is asked for", () => {
  show("denied", false);
  expect(
    screen.getByRole("button", { name: "Allow notifications" }),
  ).toBeOnTheScreen();
});

test("a granted one leaves only the four alerts and the chime", () => {
  show("granted", true);
  expect(screen.queryByRole("button")).toBeNull();
  expect(screen.getAllByRole("switch")).toHaveLength(5);
});
