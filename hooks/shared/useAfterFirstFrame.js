import { useEffect, useState } from "react";

import { launch } from "../../stores/managers/launch";

const RETRY_DELAY = 3000;

/** What `load()` gives, asked for once the timer is on screen; null until then. */
export function useAfterFirstFrame(load) {
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    let timeout;
    function attempt() {
      // In a browser this is a download, which a poor connection can fail.
      load().then(setLoaded, (error) => {
        console.warn("Loading the scenery failed", error);
        timeout = setTimeout(attempt, RETRY_DELAY);
      });
    }
    launch().then(attempt);
    return () => clearTimeout(timeout);
  }, [load]);

  return loaded;
}
