import { useEffect, useState } from "react";

import { fetchPictures } from "../../device/pictures";

/** Whether the pictures that it was first given can be drawn. */
export function useHasFetched(sources) {
  const [firstSources] = useState(sources);
  const [hasFetched, setHasFetched] = useState(false);
  useEffect(() => {
    fetchPictures(firstSources).then(() => setHasFetched(true));
  }, [firstSources]);
  return hasFetched;
}
