import fc from "fast-check";

import { holds } from "../../test/support/properties.js";
import { MINUTE } from "../time/units.js";
import { readCode } from "./camp.js";
import {
  appLink,
  invitationTo,
  inviteLink,
  isLoopback,
  isOldAppLink,
  isOtherServer,
  readOpenedLink,
  serverNamedIn,
} from "./invitation.js";

const OWN = "https://camp.example";
const CODE = "AB2CDEF3GH";
const invitations = fc.record({
  inviteCode: fc.stringMatching(/^[2-9A-HJKMNP-Z]{10}$/),
  server: fc.constantFrom(
    OWN,
    "http://192.168.1.5:8080",
    "http://[fd00::1]",
    "http://join",
  ),
  name: fc.oneof(fc.string(), fc.constant("http://a.b/join/2222233333")),
});

test("a link, an app link and a shared message each give back their code and server", () => {
  holds(
    fc.property(invitations, (invitation) => {
      const { inviteCode, server } = invitation;
      expect(readOpenedLink(inviteLink(invitation))).toEqual({
        inviteCode,
        server: null,
      });
      expect(readOpenedLink(appLink(invitation, 0))).toEqual({
        inviteCode,
        server,
      });
      const message = invitationTo(invitation);
      expect([readCode(message), serverNamedIn(message)]).toEqual([
        inviteCode,
        server,
      ]);
    }),
  );
});

test("whatever follows an app link's start, its code is plain letters and digits", () => {
  holds(
    fc.property(fc.string({ unit: "binary" }), (rest) => {
      expect(readOpenedLink(`focuscamp://join/${rest}`).inviteCode).toMatch(
        /^[A-Z0-9]*$/,
      );
    }),
  );
});

test.each([
  "ab2cd-ef3gh/",
  `${CODE}).`,
  `${CODE}%E2%80%9D`,
  `${CODE}?server=x#top`,
])("the code is read from /join/%s", (rest) => {
  expect(readOpenedLink(`${OWN}/join/${rest}`)).toEqual({
    inviteCode: CODE,
    server: null,
  });
});

test.each([
  null,
  "",
  `${OWN}/`,
  `${OWN}/?next=/join/${CODE}`,
  "focuscamp://records",
])("%j is no invitation", (link) => expect(readOpenedLink(link)).toBeNull());

test.each([
  [false, null],
  [false, "HTTPS://Camp.Example:443"],
  [false, "http://camp.example"],
  [false, "http://localhost:8080"],
  [true, "https://camp.example:8443"],
  [true, "https://camp.example.other.example"],
  [true, "https://camp.example@other.example"],
  [true, "https://localhost.example"],
  [true, "nonsense"],
])("is another server: %s for %s", (isOther, server) => {
  expect(isOtherServer(server, OWN)).toBe(isOther);
});

test("only an address that leads a device to itself is loopback", () => {
  const loopback = [
    "localhost:8080",
    "camp.localhost",
    "127.0.0.1",
    "[::1]:80",
    "0.0.0.0",
  ];
  const hosts = [...loopback, "192.168.1.5", "127.example"];
  expect(hosts.filter((host) => isLoopback(`http://${host}`))).toEqual(
    loopback,
  );
});

test("an app link grows old, unless it has no time", () => {
  const link = appLink({ server: OWN, inviteCode: CODE }, MINUTE);
  expect(isOldAppLink(link, 2 * MINUTE)).toBe(false);
  expect(isOldAppLink(link, 7 * MINUTE)).toBe(true);
  expect(isOldAppLink(`focuscamp://join/${CODE}`, 7 * MINUTE)).toBe(false);
});
