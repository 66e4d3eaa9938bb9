import { act, fireEvent, screen } from "@testing-library/react-native";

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
