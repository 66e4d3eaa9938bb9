import { act, renderHook } from "@testing-library/react-native";

import { useAccountStore } from "../../stores/account/accountStore";
import {
  useGrowthStore,
  useIsGrowthLoaded,
} from "../../stores/growth/growthStore";
import { closeSheet, openSheet } from "../../stores/navigation/navigationStore";
import { useClockStore } from "../../stores/timer/clockStore";
import { ARRIVAL, BEFORE_ARRIVAL, useSceneGrowth } from "./useSceneGrowth";

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const enter = (id, litNights) =>
  act(async () => useAccountStore.setState({ camp: { id, litNights } }));

function watch() {
  const { result } = renderHook(useSceneGrowth);
  return () => [result.current.nights, result.current.arriving];
}

beforeEach(() => {
  jest.useFakeTimers();
  useAccountStore.setState({ camp: null });
  useGrowthStore.setState(useGrowthStore.getInitialState());
  useIsGrowthLoaded.setState(true, true);
  useClockStore.setState({ isInForeground: true });
});
afterEach(() => jest.useRealTimers());

test("nothing arrives on joining an old camp, or when an upgrade first tells its age", async () => {
  const shown = watch();
  await enter("old", undefined);
  await enter("old", 120);
  await pass(BEFORE_ARRIVAL);
  expect(shown()).toEqual([120, null]);
});

test("a new step waits until the scene is in view, and arrives once", async () => {
  const shown = watch();
  await enter("young", 2);
  act(() => openSheet("Firewood"));
  await enter("young", 3);
  await pass(BEFORE_ARRIVAL);
  await pass(ARRIVAL);
  expect(shown()).toEqual([2, null]);
  act(closeSheet);
  await pass(BEFORE_ARRIVAL);
  expect(shown()).toEqual([3, "bunting"]);
  await pass(ARRIVAL);
  expect(shown()).toEqual([3, null]);

  const reopened = watch();
  await pass(BEFORE_ARRIVAL);
  expect(reopened()).toEqual([3, null]);
});
