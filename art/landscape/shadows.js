// How far a shadow falls, across and down, for each pixel of a thing's height.
const SLANTS = {
  morning: [0.85, 0.42],
  noon: [0.06, 0.13],
  afternoon: [-0.8, 0.36],
  dusk: [-1.1, 0.5],
};

// Each ink of the ground, and then what it is in shadow.
const DARKER = Object.fromEntries(
  "H1 hG 12 Gg 2g g3 3N Nn Ct 4t tb c4 Wi Ii ij jJ JQ lj"
    .split(" ")
    .map((pair) => [...pair]),
);

/** Whether the sun stands on the right of the sky in this light. */
export function isSunOnRight(light) {
  return SLANTS[light]?.[0] < 0;
}

function darken(canvas, x, y) {
  const cell = canvas.at(x, y);
  if (cell && !cell.isShaded)
    canvas.put(x, y, DARKER[cell.ink], { isShaded: true });
}

function paintPool(canvas, { rows, x: centerX, y: foot }) {
  const radiusX = rows[0].length * 0.48;
  const radiusY = 1.5 + radiusX * 0.14;
  for (let y = -Math.ceil(radiusY); y <= radiusY; y++) {
    for (let x = -Math.ceil(radiusX); x <= radiusX; x++) {
      if (Math.hypot(x / radiusX, y / radiusY) < 1)
        darken(canvas, centerX + x, foot - 1 + y);
    }
  }
}

/** The shade at a thing's foot, and by day its shape laid on the ground away from the sun. */
export function paintShadow(canvas, thing, light) {
  paintPool(canvas, thing);
  if (!SLANTS[light]) return;
  const { rows, x: centerX, y: foot, isOnSeam } = thing;
  const [across, down] = SLANTS[light];
  // Only what stands on a seam is drawn on both tiles, so other shadows stop short of it.
  const room = canvas.width / 2 - centerX * Math.sign(across) - 4;
  const share = isOnSeam
    ? 1
    : Math.min(1, room / Math.abs(across * rows.length));
  const left = centerX - (rows[0].length >> 1);
  rows.forEach((row, index) => {
    const up = (rows.length - 1 - index) * share;
    const [shiftX, y] = [
      Math.round(up * across),
      foot - 1 + Math.round(up * down),
    ];
    [...row].forEach(
      (ink, x) => ink !== "." && darken(canvas, left + x + shiftX, y),
    );
  });
}
