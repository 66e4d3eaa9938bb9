// Changes that are soon over. Whatever goes on and on belongs on the beat, as a
// phone commits the whole tree on every display frame of a CSS animation.
export const LIGHT_CHANGE_MS = 1600;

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
