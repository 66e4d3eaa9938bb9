import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

import { advanceCampLife, createCampLife } from "../../../utils/world/campLife";

function advanced(life, scene) {
  return advanceCampLife(life, scene, performance.now(), Math.random);
}

/** Keeps the camp's life going. It wakes only when a walk, a comment or a rest is over. */
export default function useCampLife(scene) {
  const [store] = useState(() =>
    createStore(() =>
      advanced(createCampLife(scene, performance.now()), scene),
    ),
  );

  useEffect(() => {
    let timer;
    function wake() {
      store.setState((life) => advanced(life, scene), true);
      const { wakesAt } = store.getState();
      if (wakesAt !== null)
        timer = setTimeout(wake, Math.ceil(wakesAt - performance.now()));
    }
    wake();
    return () => clearTimeout(timer);
  }, [store, scene]);

  return useStore(store);
}
