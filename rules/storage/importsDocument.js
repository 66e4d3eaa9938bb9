import * as v from "valibot";

import { fieldsDocument } from "./fieldsDocument.js";

const origin = { importId: v.string(), userId: v.nullable(v.string()) };

/**
 * The `latest` import, for Undo, and the `subjects` that imports brought. Those
 * stay out of the profile's list, which never forgets a name and has little room.
 */
export const IMPORTS = fieldsDocument(
  "imports",
  {
    latest: v.nullable(
      v.object({
        ...origin,
        at: v.number(),
        count: v.number(),
        source: v.string(),
      }),
    ),
    subjects: v.array(v.object({ ...origin, subject: v.string() })),
  },
  { latest: null, subjects: [] },
);
