import { CLEARING } from "../constants/meadow";
import {
  CHIP_HEIGHT,
  READING_WIDTH,
  SPACING,
  TOUCH_TARGET,
} from "../constants/spacing";
import { rowWidth } from "./stage";

// A chip's target is taller than the chip.
const CHIP_MARGIN = (TOUCH_TARGET - CHIP_HEIGHT) / 2;
const HINT_WIDTH = 290;

/** Moves points onto the art's pixel grid. Sizes are an even count of pixels, so that a middle is on it too. */
function gridOf({ pixel, origin }) {
  const from = (start, round) => (points) =>
    start + round((points - start) / pixel) * pixel;
  return {
    x: from(origin.x, Math.round),
    y: from(origin.y, Math.round),
    yAbove: from(origin.y, Math.floor),
    length: from(0, Math.round),
    size: (points) => 2 * from(0, Math.round)(points / 2),
  };
}

function placeDial({ x, top, size: wanted }, grid, drop) {
  const size = grid.size(wanted);
  return {
    size,
    left: grid.x(x) - size / 2,
    top: grid.yAbove(top + wanted + drop) - size,
  };
}

function placeControls({ x, top, main, side, gap }, grid) {
  const sizes = {
    main: grid.size(main),
    side: grid.size(side),
    gap: grid.length(gap),
  };
  return { sizes, left: grid.x(x) - rowWidth(sizes) / 2, top: grid.y(top) };
}

/**
 * Where each part lies over the World, with its edges on the grid of the World's
 * `layout`. In a tall window the notices, `noticesHeight` high, push the dial down.
 */
export function placeParts({ size, insets, stage, layout, noticesHeight = 0 }) {
  const grid = gridOf(layout);
  const { shape } = stage;
  const isTall = shape === "tall";
  const margin = shape === "small" ? SPACING.tight : SPACING.small;
  const left = grid.x(insets.left + margin);
  const right = size.width - grid.x(size.width - insets.right - margin);
  const top = grid.y(stage.headerTop);
  const height = grid.y(top + TOUCH_TARGET + layout.pixel / 2 - 0.01) - top;

  const noticesEnd = top + height + noticesHeight;
  const drop =
    isTall && noticesHeight > 0 ? Math.max(0, noticesEnd - stage.dial.top) : 0;
  const dial = placeDial(stage.dial, grid, drop);
  const controls = placeControls(stage.controls, grid);
  const dialRight = dial.left + dial.size;
  const underDial = dial.top + dial.size - CHIP_MARGIN;
  const clearingTop = layout.origin.y + CLEARING.top * layout.pixel;
  const noteTop = controls.top - TOUCH_TARGET;

  const header = { top, left, right: isTall ? right : right + height, height };
  const placeEnd =
    shape === "wide"
      ? dial.left - SPACING.small
      : size.width - header.right - 3 * TOUCH_TARGET - SPACING.small;
  const foot = { left, right, bottom: insets.bottom + SPACING.tight };
  const aside = (size.width - READING_WIDTH) / 2;
  const column = { left: Math.max(left, aside), right: Math.max(right, aside) };

  function hintPlace() {
    if (isTall) {
      const lowest = clearingTop - CHIP_HEIGHT;
      return {
        left,
        right,
        top: grid.y(Math.min(underDial + TOUCH_TARGET, lowest)),
      };
    }
    return dial.left - left >= HINT_WIDTH
      ? { left, top: grid.y(top + height + SPACING.small) }
      : { ...foot, bottom: foot.bottom + noticesHeight };
  }

  return {
    header,
    placeWidth: placeEnd - left,
    dial,
    controls,
    sound: { right, top: isTall ? noticesEnd : top },
    notices: isTall ? { ...column, top: top + height } : foot,
    hint: hintPlace(),
    subject:
      shape === "small"
        ? { left: dialRight - SPACING.medium, top: noteTop }
        : { left, right, top: underDial },
    note: {
      tall: { left, right, top: noteTop },
      wide: {
        left: Math.max(dialRight, controls.left - SPACING.wide),
        right,
        top: noteTop,
      },
      small: { left: dialRight + SPACING.wide, right, top: noteTop },
    }[shape],
  };
}
