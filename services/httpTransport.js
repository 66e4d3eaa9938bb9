import axios from "axios";

import { SERVER_ADDRESS } from "../device/network";
import { REQUEST_TIMEOUT } from "../rules/api/connection";

/**
 * Sends one request to a route such as "GET /camps/:id" and gives
 * { status, body }, whatever the status. Rejects if no answer comes.
 */
export async function sendOverHttp(
  route,
  { params, query, body, token },
  address = SERVER_ADDRESS,
) {
  if (!address) throw new Error("EXPO_PUBLIC_API_URL isn't set");
  const [method, path] = route.split(" ");
  const { status, data } = await axios.request({
    method,
    baseURL: address,
    url: path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name])),
    params: query,
    data: body ?? (method === "POST" ? {} : undefined),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    timeout: REQUEST_TIMEOUT,
    validateStatus: null,
  });
  return { status, body: data };
}
