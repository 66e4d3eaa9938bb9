import { useEffect, useState } from "react";

import {
  forgetMissingParts,
  notePartMissing,
  useFaultStore,
} from "../../stores/launch/faultStore";
import { launch } from "../../stores/managers/launch";
import { closePagesAndSheets } from "../../stores/navigation/navigationStore";

const RETRY_DELAY = 3000;

/** What `load()` gives, asked for once the timer is on screen; null until then. */
export function useAfterFirstFrame(load) {
  const [loaded, setLoaded] = useState(null);
  const retries = useFaultStore((faults) => faults.retries);

  useEffect(() => {
    if (loaded) return;
    let timeout;
    let isWanted = true;
    async function attempt() {
      await launch();
      try {
        const result = await load();
        if (!isWanted) return;
        forgetMissingParts();
        setLoaded(result);
      } catch (error) {
        // In a browser this is a download, which a poor connection can fail.
        if (!isWanted) return;
        console.warn("Loading the scenery failed", error);
        notePartMissing();
        // What was asked for meanwhile would otherwise spring open much later.
        closePagesAndSheets();
        timeout = setTimeout(attempt, RETRY_DELAY);
      }
    }
    attempt();
    return () => {
      isWanted = false;
      clearTimeout(timeout);
    };
  }, [load, loaded, retries]);

  return loaded;
}
