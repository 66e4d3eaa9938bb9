import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { sampleCamp, sampleMember } from "../../../bench/scene/sampleCamp";
import { showOnPhone } from "../../../test/support/phoneScene";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("on a phone, the fire and the animals in view are buttons", async () => {
  const [onPressAnimal, onPressFire] = [jest.fn(), jest.fn()];
  await showOnPhone({ ...sampleCamp(200), onPressAnimal, onPressFire });
  expect(screen.getAllByTestId(/^animal-/)).toHaveLength(16);
  fireEvent.press(screen.getByLabelText("Quiet Fox (you), working"));
  fireEvent.press(screen.getByLabelText("Campfire, level 2"));
  expect(onPressAnimal.mock.calls).toEqual([["m0"]]);
  expect(onPressFire).toHaveBeenCalledTimes(1);
});

test("on a phone, a log's comment shows once it is carried to the fire, and then goes", async () => {
  const { show } = await showOnPhone(sampleCamp(3));
  show({ newLogs: [{ ...sampleMember(1), id: "log", comment: "Done" }] });
  expect(screen.queryByText("Done")).toBeNull();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText("Done")).toBeTruthy();
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText("Done")).toBeNull();
});

describe("on a phone, the fire's news", () => {
  const news = {
    kind: "line",
    ids: ["line"],
    members: [sampleMember(1)],
    heading: "Wren",
    words: "Did it",
  };
  const log = { ...sampleMember(1), id: "log", comment: "Done" };
  const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

  test("is spoken, and counts as told only once there was time to read it", async () => {
    const [onNewsTold, onPressNews] = [jest.fn(), jest.fn()];
    const { show } = await showOnPhone({
      ...sampleCamp(3),
      news,
      onNewsTold,
      onPressNews,
    });
    wait(1000);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Wren: Did it",
    );
    show({ isHushed: true });
    wait(10_000);
    expect(screen.queryByText("Did it")).toBeNull();
    expect(onNewsTold).not.toHaveBeenCalled();

    show({ isHushed: false });
    wait(1000);
    wait(1500);
    expect(onNewsTold.mock.calls).toEqual([[news]]);
    fireEvent.press(screen.getByLabelText("Wren: Did it"));
    expect(onPressNews.mock.calls).toEqual([[news]]);
  });

  test("waits for a log that is landing", async () => {
    const onLogHeard = jest.fn();
    const { show } = await showOnPhone({ ...sampleCamp(3), onLogHeard });
    show({ news, newLogs: [log] });
    wait(3000);
    expect(screen.queryByText("Did it")).toBeNull();
    expect(onLogHeard.mock.calls).toEqual([[log]]);
    wait(5000);
    wait(1000);
    expect(screen.getByText("Did it")).toBeTruthy();
  });

  test("keeps another's line back while hushed, but not your own", async () => {
    const onLogHeard = jest.fn();
    const { show } = await showOnPhone({
      ...sampleCamp(3),
      isHushed: true,
      onLogHeard,
    });
    show({ newLogs: [log] });
    wait(3000);
    expect(screen.queryByText("Done")).toBeNull();
    expect(onLogHeard).not.toHaveBeenCalled();
    wait(5000);
    show({ newLogs: [{ ...log, ...sampleMember(0), id: "mine" }] });
    wait(3000);
    expect(screen.getByText("Done")).toBeTruthy();
  });
});
