import { join } from "shlex";

/** The shell line that gives an account a year's owner right. `program` is how the server's operator runs its commands. */
export function grantCommand(email, program = "focus-camp") {
  // It would otherwise be read as an option.
  const account = email.startsWith("-") ? ["--", email] : [email];
  return `${program} ${join(["grant-right", ...account, "owner_1y"])}`;
}
