import { readRequest } from "../api/request.js";
import {
  InviteSchema,
  NewCampSchema,
  newInviteCode,
  requireMayJoin,
} from "./camp.js";
import { invitationTo } from "./invitation.js";

const open = {
  ownerId: "owner",
  isPublic: true,
  memberCap: 3,
  memberCount: 2,
  inviteCode: "CODE",
};
const secret = { ...open, isPublic: false };
const full = { ...secret, memberCount: 3 };

function outcomeOf(attempt) {
  try {
    requireMayJoin({ userId: "member", ...attempt });
    return "joins";
  } catch (refusal) {
    return refusal.body.error;
  }
}

test.each([
  ["joins", { camp: open }],
  ["camp_not_found", {}],
  ["camp_not_found", { camp: { ...open, isHidden: true } }],
  ["invite_needed", { camp: full, inviteCode: "OLD" }],
  ["joins", { camp: secret, inviteCode: "CODE" }],
  ["joins", { camp: secret, userId: "owner" }],
  ["banned", { camp: full, inviteCode: "CODE", status: "banned" }],
  ["camp_full", { camp: full, inviteCode: "CODE" }],
  ["joins", { camp: full, userId: "owner" }],
  ["joins", { camp: full, status: "active" }],
])("%s: %j", (outcome, attempt) => {
  expect(outcomeOf(attempt)).toBe(outcome);
});

test("a name is enough for a camp, and a description keeps its lines", () => {
  expect(
    readRequest(NewCampSchema, { name: " Glade\n", description: "One\r\nTwo" }),
  ).toEqual({
    name: "Glade",
    purpose: "",
    description: "One\nTwo",
    isPublic: true,
    memberCap: 200,
  });
  expect(() =>
    readRequest(NewCampSchema, { name: "Glade", memberCap: 201 }),
  ).toThrow(/memberCap.*2 to 200/);
});

test("an invite code is read as people type it", () => {
  const inviteCode = newInviteCode((count) => count - 1);
  expect(
    readRequest(InviteSchema, { inviteCode: " zzzzz-ＺＺｚｚｚ\n" }),
  ).toEqual({ inviteCode });
});

const invitation = (name) => invitationTo({ name, inviteCode: "AB2CDEF3GH" });

test.each([
  invitation("Pine Hollow"),
  invitation("Department"),
  invitation("code 22222-33333"),
  invitation("👨‍👩‍👧‍👦".repeat(30)),
  `Ana: “${invitation("松林")}”.\nSee you there, department!`,
  "https://camps.example/join/AB2CDEF3GH",
  "Come! https://study-games.example/join/ab2cd-ef3gh?from=chat",
  "AB٢CD-EF٣GH",
  "it is ab2cd–ef3gh, I think",
])("the code is found in %j", (inviteCode) => {
  expect(readRequest(InviteSchema, { inviteCode })).toEqual({
    inviteCode: "AB2CDEF3GH",
  });
});
