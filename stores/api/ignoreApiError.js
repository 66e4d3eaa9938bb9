import { ApiError } from "../../services/api";

/** For work in the background, which the next catch-up repeats: only a bug is worth a word. */
export function ignoreApiError(error) {
  if (!(error instanceof ApiError)) console.warn(error);
}
