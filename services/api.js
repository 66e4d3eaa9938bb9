import * as v from "valibot";

import { ROUTES } from "../rules/api/routes";
import { backend } from "./backend";

export const OFFLINE_MESSAGE = "Offline – camp features paused";
const OLDER_SERVER =
  "This server is too old for that. Ask whoever runs it to update it.";

const RefusalSchema = v.looseObject({ error: v.string(), message: v.string() });

/** A failed request. `code` is the server's, or "offline"; `message` is fit to show. */
export class ApiError extends Error {
  constructor(
    { error, message, ...details } = {
      error: "offline",
      message: OFFLINE_MESSAGE,
    },
  ) {
    super(message);
    this.code = error;
    this.details = details;
  }
}

/**
 * Calls a route of rules/api/routes with { params, query, body, token }, and gives
 * its checked reply or throws an ApiError. An answer that isn't the server's,
 * such as a proxy's error page or a Wi-Fi login, counts as offline.
 */
export async function request(route, options = {}) {
  const { status, body } = await backend.send(route, options).catch(() => ({}));
  const { success, output } = v.safeParse(
    status === 200 ? ROUTES[route].reply : RefusalSchema,
    body,
  );
  if (!success) throw new ApiError();
  if (status === 200) return output;
  // The app asks only for routes that a server of its own version has.
  const message = output.error === "not_found" ? OLDER_SERVER : output.message;
  throw new ApiError({ ...output, message });
}
