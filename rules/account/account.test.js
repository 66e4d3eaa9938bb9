import { readRequest } from "../api/request.js";
import { CredentialsSchema, RegistrationSchema } from "./account.js";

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
