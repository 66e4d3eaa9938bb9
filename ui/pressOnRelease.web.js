/** Props that press as the finger lifts, without waiting for the browser to act out a mouse click. */
export function pressOnRelease(onPress) {
  function onTouchEnd(event) {
    const { clientX, clientY } = event.nativeEvent.changedTouches[0];
    const isOnButton = event.currentTarget.contains(
      document.elementFromPoint(clientX, clientY),
    );
    // A touch that has become a scroll can't be cancelled.
    if (!isOnButton || !event.cancelable) return;
    event.preventDefault();
    onPress(event);
  }
  return { onPress, onTouchEnd };
}
