import { callApi } from "../../stores/api/callApi";
import { useServerData } from "./useServerData";

/** What the server tells anyone about itself, or undefined until it has answered. */
export function useServerInfo() {
  return useServerData(["serverInfo"], () => callApi("GET /server-info")).data;
}
