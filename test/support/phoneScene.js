// The World as a phone renders it, under Jest's fake timers, and what it costs there.
import { readFileSync } from "node:fs";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { PNG } from "pngjs";
import { Profiler } from "react";
import { updatePropsJestWrapper as writeStyle } from "react-native-reanimated/lib/module/updateProps/updateProps";

import { SHEETS } from "../../assets/scene/sheets";
import { sampleCamp, sampleMembers } from "../../bench/scene/sampleCamp";
import World from "../../components/SceneScreen/world/World";
import PixelImage from "../../components/shared/pictures/PixelImage";
import { THINGS } from "../../constants/meadow";
import { stageFor } from "../../utils/stage";
import { storedSize } from "../../utils/world/sheetCuts";
import { WORST } from "../browser/support/outdoors";

// Reanimated's worklets keep the writer that they find as they load, so import this file first to `watch`.
jest.mock("react-native-reanimated/lib/module/updateProps/updateProps", () => {
  const actual = jest.requireActual(
    "react-native-reanimated/lib/module/updateProps/updateProps",
  );
  return {
    ...actual,
    __esModule: true,
    updatePropsJestWrapper: jest.fn(actual.updatePropsJestWrapper),
  };
});

const PHONE = { width: 390, height: 844 };
const stage = stageFor(PHONE, { top: 47, bottom: 34 });
const BYTES_PER_PIXEL = 4;
const SCENE_SCALE =
  PNG.sync.read(readFileSync("assets/scene/star.png")).width /
  SHEETS.star.width;

const SKIES = [
  ...[0, 0.4, 0.7, 0.9].map((dayProgress) => ({ dayProgress, isNight: false })),
  { dayProgress: 1, isNight: true },
];

/** Lets time pass in steps shorter than a half-beat, so that React renders when it would. */
export function pass(ms) {
  for (let passed = 0; passed < ms; passed += 50)
    act(() => jest.advanceTimersByTime(50));
}

/** Shows the World. Gives `show(changes)`, and `watch(ms)` for what then reaches the screen. */
export async function showOnPhone(firstProps) {
  const onRender = jest.fn(() => Date.now());
  let props = firstProps;
  const world = () => (
    <Profiler id="world" onRender={onRender}>
      <World {...props} stage={stage} />
    </Profiler>
  );
  render(world());
  await act(async () =>
    screen.UNSAFE_root.find((node) => node.props.onLayout, {
      deep: false,
    }).props.onLayout({ nativeEvent: { layout: PHONE } }),
  );

  function show(changes) {
    props = { ...props, ...changes };
    screen.rerender(world());
  }

  /** The times of React's `renders`, each style that Reanimated `writes`, and the moments of either: a phone's `commits`. */
  function watch(ms) {
    const writes = [];
    const write = writeStyle.getMockImplementation();
    writeStyle.mockImplementation((view, style) =>
      writes.push({ style, view, at: Date.now() }),
    );
    onRender.mockClear();
    pass(ms);
    writeStyle.mockClear().mockImplementation(write);
    const renders = onRender.mock.results.map(({ value }) => value);
    const commits = [...new Set([...renders, ...writes.map(({ at }) => at)])];
    return { renders, writes, commits };
  }

  return { show, watch };
}

function mountedPictures() {
  return new Map(
    screen
      .UNSAFE_getAllByType(PixelImage.type)
      .map((picture) => [picture, picture.props]),
  );
}

/** Each sheet counts once however often it shows, as expo-image's memory cache shares its bitmap. */
function megabytesOf(pictures) {
  const sheets = new Set(pictures.map(({ sheet }) => sheet));
  const pixels = [...sheets].reduce((sum, sheet) => {
    const { width, height } = storedSize(sheet);
    return sum + width * height * (sheet.storedScale ?? SCENE_SCALE) ** 2;
  }, 0);
  return (pixels * BYTES_PER_PIXEL) / 1e6;
}

/**
 * The most megabytes of decoded sheets in a camp of 200, `atRest` and `dissolving`
 * from any light into the next, over the first few screens of the meadow.
 */
export async function worstPictureMemory() {
  const { show } = await showOnPhone({
    ...sampleCamp(200),
    ...WORST,
    isFireInviting: true,
    footprints: [{ ...sampleCamp(1).me, id: "log" }],
  });
  const worst = { atRest: 0, dissolving: 0 };

  function weigh(changes) {
    const before = mountedPictures();
    show(changes);
    const after = mountedPictures();
    const fading = [...before]
      .filter(([picture]) => after.get(picture)?.fadeMs > 0)
      .map(([, props]) => props);
    worst.atRest = Math.max(worst.atRest, megabytesOf([...after.values()]));
    worst.dissolving = Math.max(
      worst.dissolving,
      megabytesOf([...after.values(), ...fading]),
    );
  }

  for (let look = 0; look < 3; look++) {
    for (const sky of [...SKIES, SKIES[0]]) weigh({ ...sky, fireLevel: 2 });
    // A log from an animal that is out of sight bursts into sparks at once.
    weigh(SKIES[3]);
    show({ newLogs: [{ id: `log ${look}`, userId: "gone", comment: "Done" }] });
    weigh(SKIES[4]);
    weigh({ fireLevel: 3 });
    weigh({ fireLevel: 0, wasLit: true });
    fireEvent.press(screen.getByLabelText(/more to the right/));
    pass(1000);
  }

  // Traces lie beyond a full camp's first screens, so they are weighed among fewer.
  show({ others: sampleMembers(11), traces: sampleMembers(40, 12) });
  fireEvent.press(screen.getByLabelText("Back to the fire"));
  pass(1000);
  for (const { name } of THINGS) fireEvent.press(screen.getByTestId(name));
  for (const sky of SKIES) weigh(sky);
  return worst;
}
