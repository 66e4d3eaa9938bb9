import { addDays } from "../../rules/time/calendar";
import { callApi } from "../../stores/api/callApi";
import { useReceivedSparks } from "../../stores/firewood/receivedSparks";
import { useUnblocked } from "./useFire";
import { useServerData } from "./useServerData";

/** Who has sparked a footprint of your own, oldest first, or null until known. */
export function useSparksOn({ id, date }) {
  // This moves when a spark comes or goes, and not when one is told.
  const heardOf = useReceivedSparks(
    ({ sparks, toldIds }) => sparks.length + toldIds.length,
  );
  // A page holds the dates before its cursor.
  const cursor = addDays(date, 1);
  const { data } = useServerData(["footprints", "own", cursor, heardOf], () =>
    callApi("GET /me/footprints", { query: { cursor } }),
  );
  return useUnblocked(data?.footprints.find((own) => own.id === id)?.sparks);
}
