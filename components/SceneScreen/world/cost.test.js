import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  sampleCamp,
  sampleMember,
  sampleMembers,
} from "../../../bench/scene/sampleCamp";
import {
  pass,
  showOnPhone,
  worstPictureMemory,
} from "../../../test/support/phoneScene";
import Campers from "./Campers";

const { stylePropsBuilder } = jest.requireActual(
  "react-native-reanimated/lib/module/common",
);

// New art has to fit within this, or take the place of something else.
const MOST_MEGABYTES = { atRest: 72, dissolving: 105 };

const NIGHT = { isNight: true, dayProgress: 1, isFireInviting: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ["alone by day", { ...sampleCamp(1), season: "summer" }],
  ["among 200 by night", { ...sampleCamp(200), ...NIGHT }],
])(
  "%s, the scene changes eight times a second, without React",
  async (_, camp) => {
    const { watch } = await showOnPhone(camp);
    pass(1000);
    const { renders, commits, writes } = watch(4000);
    expect(renders).toEqual([]);
    expect(commits).toHaveLength(32);

    // A style left for a second would be handed back to React on a phone.
    const counts = new Map();
    for (const { view } of writes)
      counts.set(view, (counts.get(view) ?? 0) + 1);
    expect(counts.size).toBeGreaterThan(12);
    expect(new Set(counts.values())).toEqual(new Set([16, 32]));
    // The fire, with the birds, or its halo and the shooting star.
    const quick = [...counts.values()].filter((count) => count === 32);
    expect(quick.length).toBeLessThanOrEqual(3);
    for (const { style } of writes)
      expect(stylePropsBuilder.build(style).transform).toEqual([
        { translateX: expect.any(Number) },
        { translateY: expect.any(Number) },
      ]);
  },
);

test("a walk keeps to the beat, and a log's bearer doubles it on the way", async () => {
  const { show, watch } = await showOnPhone(sampleCamp(1));
  show({ others: [sampleMember(1)] });
  pass(100);
  expect(watch(500).commits).toHaveLength(4);
  pass(4000);
  show({ newLogs: [{ ...sampleMember(1), id: "log", comment: "Done" }] });
  pass(50);
  expect(watch(250).commits).toHaveLength(4);
});

test("someone leaving out of sight doesn't draw the meadow again", async () => {
  const camp = { ...sampleCamp(200), ...NIGHT };
  const { show } = await showOnPhone(camp);
  const drawn = () => screen.UNSAFE_getByType(Campers).props;
  const before = drawn();
  show({ others: camp.others.slice(0, -1), traces: camp.others.slice(-1) });
  expect(drawn() === before).toBe(true);
  show({ others: camp.others.slice(1, -1) });
  expect(drawn() === before).toBe(false);
});

test("nothing changes while paused, and it then goes on", async () => {
  const { show, watch } = await showOnPhone({ ...sampleCamp(8), ...NIGHT });
  show({ others: sampleMembers(7, 20) });
  show({ isPaused: true });
  pass(100);
  expect(watch(2000).commits).toEqual([]);
  show({ isPaused: false });
  pass(100);
  expect(watch(1000).commits).toHaveLength(8);
});

test("nothing changes under reduced motion", async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  const { watch } = await showOnPhone({ ...sampleCamp(8), ...NIGHT });
  pass(100);
  expect(watch(2000).commits).toEqual([]);
});

test("the decoded pictures keep within their memory", async () => {
  const { atRest, dissolving } = await worstPictureMemory();
  expect(atRest).toBeGreaterThan(MOST_MEGABYTES.atRest / 2);
  expect(atRest).toBeLessThanOrEqual(MOST_MEGABYTES.atRest);
  expect(dissolving).toBeGreaterThan(atRest);
  expect(dissolving).toBeLessThanOrEqual(MOST_MEGABYTES.dissolving);
});
