import { findCamp } from "./camps.js";
import { findStatus } from "./memberships.js";

/** The camp that a request names, with the caller's `status` in it. */
export async function findStanding({ db, user, params }) {
  return {
    camp: await findCamp(db, params.id),
    status: await findStatus(db, params.id, user.id),
    userId: user.id,
  };
}
