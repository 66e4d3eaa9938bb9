// Every way in which the API says no: its code, HTTP status and message.
export const REFUSALS = {
  invalid: [400, "The request isn't valid"],
  blocked_words: [400, "Please choose kinder words"],
  yourself: [400, "You can't do this to yourself"],
  cap_too_low: [400, "The cap can't be below the number of members"],
  signed_out: [401, "Please sign in"],
  wrong_credentials: [401, "Wrong email or password"],
  wrong_password: [403, "Your current password is wrong"],
  suspended: [403, "This account is suspended"],
  banned: [403, "The owner has banned you from this camp"],
  not_member: [403, "Only this camp's members can see this"],
  not_owner: [403, "Only this camp's owner can do this"],
  owner_right_needed: [403, "This needs an active owner right"],
  too_many_camps: [403, "You can own at most 3 camps"],
  invite_needed: [403, "This camp is private, and needs its invite code"],
  camp_hidden: [403, "A moderator has hidden this camp, so nobody can join it"],
  local_receipts_refused: [403, "This server doesn't accept local purchases"],
  not_found: [404, "There is nothing at this address"],
  camp_not_found: [404, "This camp no longer exists"],
  member_not_found: [404, "This member can't be found"],
  footprint_not_found: [404, "This footprint no longer exists"],
  unknown_invite_code: [404, "No camp has this invite code"],
  email_taken: [409, "An account with this email already exists"],
  camp_full: [409, "This camp is full"],
  no_camp: [409, "Join a camp to add firewood"],
  daytime: [409, "The fire opens at night, once you reach today's goal"],
  already_added: [409, "You have already added firewood today"],
  receipt_used: [409, "This purchase belongs to another account"],
  too_many_blocks: [409, "You can block at most 1,000 members"],
  too_large: [413, "The request is too large"],
  not_json: [415, "Send the request as application/json"],
  too_many_requests: [429, "Too many requests. Please wait a moment"],
  too_many_guesses: [429, "Too many wrong passwords. Please try again later"],
  too_many_codes: [
    429,
    "Too many wrong invite codes. Please try again in 15 minutes",
  ],
  too_many_sockets: [429, "This account is open on too many devices"],
  too_many_reports: [
    429,
    "Thank you for looking after the camp. You have sent today's 20 reports, and can send more tomorrow",
  ],
  server_error: [500, "Something went wrong on the server"],
  busy: [503, "The server is busy. Please try again in a moment"],
};

/** The refusals that concern the whole account, and not one request. */
export const ACCOUNT_REFUSALS = ["signed_out", "suspended"];

/** A refusal, thrown by a rule. `details` join its `body`, and may reword it. */
export class Refusal extends Error {
  constructor(code, details) {
    const [status, message] = REFUSALS[code];
    super(details?.message ?? message);
    this.status = status;
    this.body = { error: code, message, ...details };
  }
}
