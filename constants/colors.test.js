import { COLORS, TONES } from "./colors";

function channels(color) {
  if (color.startsWith("#"))
    return color.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  return color.match(/[\d.]+/g).map(Number);
}

function layered([ground, ...layers]) {
  return layers
    .map(channels)
    .reduce(
      (below, layer) =>
        below.map(
          (value, index) => value + (layer[index] - value) * (layer[3] ?? 1),
        ),
      channels(ground),
    );
}

function luminance(color) {
  const [red, green, blue] = color.map(
    (value) => ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const {
  page,
  card,
  sheet,
  veil,
  glass,
  text,
  quietText,
  focus,
  fire,
  goal,
  danger,
} = COLORS;
const onEach = (inks, grounds) =>
  inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test.each([
  ...onEach(
    [text, quietText, focus, fire, goal, danger],
    [[page], [card], [sheet]],
  ),
  ...onEach(
    [text],
    [
      [page, veil],
      [sheet, veil],
    ],
  ),
  ...onEach([text, focus, fire, goal], [["#ffffff", glass]]),
  ...onEach(
    [COLORS.brightText, COLORS.paleFocus, COLORS.paleFire, COLORS.paleGoal],
    [["#ffffff", COLORS.pane]],
  ),
  ...onEach([COLORS.textOnBright], [[focus], [fire], [COLORS.strip]]),
  ...Object.values(TONES).flatMap((tone) =>
    onEach([text, quietText, tone.accent], [[tone.card, veil]]),
  ),
  [COLORS.hintText, [card]],
])("%s on %j has a contrast of 4.5", (ink, ground) => {
  const [darker, lighter] = [channels(ink), layered(ground)]
    .map(luminance)
    .sort();
  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
});
