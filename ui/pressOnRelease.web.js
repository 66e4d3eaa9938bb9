let hasFingerMoved = false;

function refuse(event) {
  if (event.cancelable) event.preventDefault();
}

// Left to itself, a browser works out hover, long press and a mouse click for each touch.
function takeTouches(button) {
  button?.addEventListener("touchstart", refuse, { passive: false });
}

function isOnButton({ currentTarget, nativeEvent }) {
  const { width, height } = currentTarget.getBoundingClientRect();
  const { locationX: x, locationY: y } = nativeEvent;
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** Props that show a press as the finger lands, and act as it lifts. */
export function pressOnRelease({ onPressIn, onPress }) {
  return {
    onPress,
    ref: takeTouches,
    delayPressIn: 0,
    onPressIn(event) {
      hasFingerMoved = false;
      onPressIn(event);
    },
    onPressMove: () => (hasFingerMoved = true),
    onPressOut(event) {
      if (event.nativeEvent?.type !== "touchend") return;
      if (!hasFingerMoved || isOnButton(event)) onPress(event);
    },
  };
}
