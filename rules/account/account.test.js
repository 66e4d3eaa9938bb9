import { readRequest } from "../api/request.js";
import {
  CredentialsSchema,
  newAccountSchema,
  RegistrationSchema,
} from "./account.js";
import { madeUpNameAs } from "./profile.js";

const register = (fields) => () =>
  readRequest(RegistrationSchema, {
    email: "fox@example.com",
    password: "long enough",
    ...fields,
  });

test("credentials read the same however they were typed", () => {
  expect(
    readRequest(CredentialsSchema, {
      email: " ＦＯＸ＠Example.com\r\n",
      password: "cafe\u0301 ",
    }),
  ).toEqual({
    email: "fox@example.com",
    password: "café ",
  });
});

test.each([
  "",
  "fox",
  "fox@example",
  "a b@example.com",
  `${"x".repeat(250)}@example.com`,
])("%j is no email", (email) => {
  expect(register({ email })).toThrow(/^email: Enter an email/);
});

test("a new password has 8 characters to 72 bytes", () => {
  expect(register({ password: "1234567" })).toThrow(/at least 8/);
  expect(register({ password: "あ".repeat(24) })).not.toThrow();
  expect(register({ password: "あ".repeat(25) })).toThrow(/72 bytes/);
});

test.each([
  ["", "Misty Owl"],
  [" \u3000\r\n", "Misty Owl"],
  [" 美咲 ", "美咲"],
])("a new account whose name is typed as %j is called %s", (typed, name) => {
  const form = {
    displayName: typed,
    animal: "owl",
    email: "owl@example.com",
    password: "long enough",
  };
  expect(readRequest(newAccountSchema("Misty Owl"), form).displayName).toBe(
    name,
  );
});

test("only a made-up name follows the animal", () => {
  expect(madeUpNameAs("Misty Fox", "owl")).toBe("Misty Owl");
  for (const own of ["Misty", "Megan Fox", "Misty Fox II"])
    expect(madeUpNameAs(own, "owl")).toBeNull();
});
