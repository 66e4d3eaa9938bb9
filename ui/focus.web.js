import { useEffect, useLayoutEffect, useRef, useState } from "react";

/** Props for a view that takes the keyboard's focus when it comes to the front. */
export function useTakesFocus(isInFront) {
  const ref = useRef(null);
  useEffect(() => {
    if (isInFront && !ref.current.contains(document.activeElement))
      ref.current.focus({ preventScroll: true });
  }, [isInFront]);
  return { ref, tabIndex: -1 };
}

/** Notes where the focus was when a layer was covered, and puts it back afterwards. */
export function useGivesFocusBack(isInUse) {
  useLayoutEffect(() => {
    if (isInUse) return;
    const focused = document.activeElement;
    // By then the layer is no longer inert.
    return () => queueMicrotask(() => focused.focus({ preventScroll: true }));
  }, [isInUse]);
}

/** Puts the focus back on what opened a dialog. Modal notes that only after a field has taken it. */
export function useReturnsToOpener() {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (document.activeElement === document.body)
        opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
