import { act, render, screen } from "@testing-library/react-native";

import { useSyncStore } from "../../stores/sessions/syncStore";
import { countUnsyncedSessions } from "../../stores/sessions/wholeHistory";
import EraseDialog from "./EraseDialog";

jest.mock("../../stores/sessions/wholeHistory");
jest.mock("../../ui/ConfirmDialog", () => (props) => props.children);

const setProgress = (progress) =>
  act(async () => useSyncStore.setState({ progress }));

test("the count of sessions that would be lost follows a sync that ends", async () => {
  countUnsyncedSessions.mockResolvedValue(3);
  render(<EraseDialog unsyncedCount={3} logCount={0} />);
  await setProgress({ done: 0, total: 3 });
  expect(screen.getByText(/^3 sessions exist nowhere else/)).toBeOnTheScreen();
  countUnsyncedSessions.mockResolvedValue(0);
  await setProgress(null);
  expect(screen.getByText("No session will be lost.")).toBeOnTheScreen();
});
