import * as v from "valibot";

import { describeIssues } from "./fields.js";

test.each([
  [v.object({}), "Must be an object"],
  [v.array(v.string()), "Must be a list"],
  [v.boolean(), "Must be true or false"],
  [v.picklist(["a"]), "Isn't one of the allowed values"],
  [v.pipe(v.number(), v.maxValue(1)), "Isn't one of the allowed values"],
  [
    v.pipe(
      v.number(),
      v.check(() => false),
    ),
    "Isn't one of the allowed values",
  ],
])("a schema without a message still gets our words (%#)", (field, message) => {
  const { issues } = v.safeParse(v.object({ field }), { field: 7 });
  expect(describeIssues(issues)).toBe(`field: ${message}`);
});
