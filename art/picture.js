// A picture is { width, height, data }, with four bytes to a pixel.

export function rgb(hex) {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
}

export function mix(from, to, share) {
  return from.map((channel, index) => channel + (to[index] - channel) * share);
}

/** `colorAt(x, y)` gives [red, green, blue, alpha?], or nothing for a clear pixel. */
export function createPicture(width, height, colorAt = () => null) {
  const data = new Uint8ClampedArray(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const color = colorAt(index % width, Math.floor(index / width));
    if (color) data.set([...color, 255].slice(0, 4), index * 4);
  }
  return { width, height, data };
}

/** A canvas in colour, by `colorOf(cell, x, y)`. */
export function develop(canvas, colorOf) {
  return createPicture(canvas.width, canvas.height, (column, row) => {
    const [x, y] = [canvas.left + column, canvas.top + row];
    const cell = canvas.at(x, y);
    return cell && colorOf(cell, x, y);
  });
}

/** Copies the pixels of `part` that aren't clear. */
export function paste(picture, part, left, top) {
  for (let index = 0; index < part.width * part.height; index++) {
    if (part.data[index * 4 + 3] === 0) continue;
    const [x, y] = [
      left + (index % part.width),
      top + Math.floor(index / part.width),
    ];
    picture.data.set(
      part.data.subarray(index * 4, index * 4 + 4),
      (y * picture.width + x) * 4,
    );
  }
  return picture;
}

/** Frames of one size, row after row. */
export function sheetOf(frames, columns = frames.length) {
  const { width, height } = frames[0];
  const sheet = createPicture(
    width * columns,
    height * Math.ceil(frames.length / columns),
  );
  frames.forEach((frame, index) =>
    paste(
      sheet,
      frame,
      (index % columns) * width,
      Math.floor(index / columns) * height,
    ),
  );
  return { ...sheet, frame: { width, height } };
}

export function enlarged(picture, scale) {
  const source = new Uint32Array(picture.data.buffer);
  const [width, height] = [picture.width * scale, picture.height * scale];
  const pixels = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    const sourceRow = Math.floor(y / scale) * picture.width;
    for (let x = 0; x < width; x++)
      pixels[y * width + x] = source[sourceRow + Math.floor(x / scale)];
  }
  return { width, height, data: new Uint8ClampedArray(pixels.buffer) };
}

/** A sheet with `gutter` clear pixels between its frames. */
export function withGutters(sheet, gutter) {
  if (!sheet.frame) return sheet;
  const spread = (position, side) =>
    position + Math.floor(position / sheet.frame[side]) * gutter;
  const spaced = createPicture(
    spread(sheet.width, "width") - gutter,
    spread(sheet.height, "height") - gutter,
  );
  const [from, to] = [sheet, spaced].map(
    ({ data }) => new Uint32Array(data.buffer),
  );
  from.forEach((color, index) => {
    const [x, y] = [index % sheet.width, Math.floor(index / sheet.width)];
    to[spread(y, "height") * spaced.width + spread(x, "width")] = color;
  });
  return spaced;
}
