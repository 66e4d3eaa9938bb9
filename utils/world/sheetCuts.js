// A sheet's `width` and `height` leave out the clear `gutter` that is stored between its frames.

/** The size of a sheet's picture, in art pixels. */
export function storedSize({
  width,
  height,
  frameWidth,
  frameHeight,
  gutter = 0,
}) {
  return {
    width: width + (width / frameWidth - 1) * gutter,
    height: height + (height / frameHeight - 1) * gutter,
  };
}

/** How many frames a sheet has to a row, and how far apart their corners are. */
export function frameGrid({ width, frameWidth, frameHeight, gutter = 0 }) {
  return {
    columns: width / frameWidth,
    across: frameWidth + gutter,
    down: frameHeight + gutter,
  };
}
