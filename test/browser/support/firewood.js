import assert from "node:assert/strict";
import { beforeEach } from "node:test";

import { MINUTE } from "../../../rules/time/units.js";
import { sessionOf, tokyo } from "../../support/sessions.js";
import { withServerAndPhones } from "./member.js";
import { eventually } from "./phone.js";

/** A server and phones as in member.js, with each test beginning in the evening. */
export function withEveningPhones() {
  const { server, open, openAs } = withServerAndPhones();
  beforeEach(() => server.clock.set(tokyo("20:00")));

  /** A phone that holds `minutes` of today which the server hasn't got yet. */
  function phoneOf(member, minutes, options) {
    const sessions = [
      sessionOf({
        start: tokyo("09:00"),
        end: tokyo("09:00") + minutes * MINUTE,
      }),
    ];
    return openAs(member, {
      time: server.clock.now(),
      contents: { sessions },
      ...options,
    });
  }

  return { server, open, openAs, phoneOf };
}

export async function openFire(phone) {
  await phone.page.getByTestId("fire").click();
  await phone.button("Close").waitFor();
}

export function sheetOf(phone) {
  return phone.page.getByRole("dialog", { name: "Firewood" });
}

/** The hearth is on screen above the sheet, and so is the whole of Add firewood below it. */
export function assertFireInView(phone) {
  return eventually(async () => {
    const [fire, close, add] = await Promise.all(
      [
        phone.page.getByTestId("fire"),
        phone.button("Close"),
        phone.button("Add firewood"),
      ].map((part) => part.boundingBox()),
    );
    const hearth = fire.y + fire.height;
    assert.ok(
      hearth > 44 && hearth < close.y,
      `hearth at ${hearth}, Close at ${close.y}`,
    );
    assert.ok(add.y + add.height <= phone.page.viewportSize().height);
  });
}

export async function commentsIn(camp, member) {
  const { footprints } = await member.ask(`GET /camps/${camp.id}/footprints`);
  return footprints.map(({ comment }) => comment);
}
