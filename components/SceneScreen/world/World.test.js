import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { sampleCamp, sampleMember } from "../../../bench/scene/sampleCamp";
import { stageFor } from "../../../utils/stage";
import World from "./World";

const PHONE = { width: 390, height: 844 };
const stage = stageFor(PHONE, { top: 47, bottom: 34 });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function showOnPhone(props) {
  render(<World {...props} stage={stage} />);
  await act(async () =>
    screen.UNSAFE_root.find((node) => node.props.onLayout, {
      deep: false,
    }).props.onLayout({ nativeEvent: { layout: PHONE } }),
  );
}

test("on a phone, the fire and the animals in view are buttons", async () => {
  const [onPressAnimal, onPressFire] = [jest.fn(), jest.fn()];
  await showOnPhone({ ...sampleCamp(200), onPressAnimal, onPressFire });
  expect(screen.getAllByTestId(/^animal-/)).toHaveLength(12);
  fireEvent.press(screen.getByLabelText("Quiet Fox (you), working"));
  fireEvent.press(screen.getByLabelText("Campfire, level 2"));
  expect(onPressAnimal.mock.calls).toEqual([["m0"]]);
  expect(onPressFire).toHaveBeenCalledTimes(1);
});

test("on a phone, a log's comment shows once it is carried to the fire, and then goes", async () => {
  const camp = sampleCamp(3);
  await showOnPhone(camp);
  screen.rerender(
    <World
      {...camp}
      stage={stage}
      newLogs={[{ ...sampleMember(1), id: "log", comment: "Done" }]}
    />,
  );
  expect(screen.queryByText("Done")).toBeNull();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText("Done")).toBeTruthy();
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText("Done")).toBeNull();
});
