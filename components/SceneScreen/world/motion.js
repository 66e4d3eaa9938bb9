export const LIGHT_CHANGE_MS = 1600;

export function shifted(x, y, pixel) {
  return { transform: [{ translateX: x * pixel }, { translateY: y * pixel }] };
}

/** The style of an endless animation, running `lead` of a loop ahead. */
export function looping(
  keyframes,
  { ms, lead = 0, timing = "linear", isStill },
) {
  return {
    animationName: keyframes,
    animationDuration: ms,
    animationDelay: -Math.round(ms * lead),
    animationTimingFunction: timing,
    animationIterationCount: "infinite",
    animationPlayState: isStill ? "paused" : "running",
  };
}

export function fadeMs(isStill) {
  return isStill ? 0 : LIGHT_CHANGE_MS;
}

/** The style that eases a property along with a change of light. */
export function easing(property, isStill) {
  return { transitionProperty: property, transitionDuration: fadeMs(isStill) };
}

const APPEAR = { from: { opacity: 0 }, to: { opacity: 1 } };

export function appearing(ms, isStill) {
  return isStill ? null : { animationName: APPEAR, animationDuration: ms };
}
