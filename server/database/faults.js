// The ways in which a database fails that are no bug of ours, and that pass.
const CHANGES_WAIT = "can't save changes for now. Please try again later";

/** `cause` is for the log, and `message`, where "busy" says too little, for the client. */
export const FAULTS = {
  // A lock, a deadlock, or a row that another transaction has just removed.
  contended: { codes: /^(SQLITE_BUSY.*|40P01|23503)$/, cause: "is locked" },
  full: {
    // SQLite reports a quota or a limit on file size as a failed write.
    codes:
      /^(53100|ENOSPC|EDQUOT|EIO|SQLITE_(FULL|IOERR_(WRITE|FSYNC|SHMSIZE)))$/,
    cause: "can't be written, as its disk is full or failing",
    message: `The server's disk is full, so it ${CHANGES_WAIT}`,
  },
  readOnly: {
    codes: /^(25006|SQLITE_READONLY.*)$/,
    cause: "is read-only",
    message: `The server's database is read-only, so it ${CHANGES_WAIT}`,
  },
  locked: { codes: /^55P03$/, cause: "is locked" },
  away: {
    codes:
      /^((08|53|57)...|E(CONN.*|PIPE|TIMEDOUT|.*UNREACH|NOTFOUND|AI_AGAIN))$/,
    // pg gives its own errors no code.
    messages:
      /Connection terminated|trying to connect|not queryable|Query read timeout|timeout expired/,
    cause: "is unavailable",
  },
};

/** Which of FAULTS an error is, if any. */
export function faultOf({ code, message }) {
  return Object.values(FAULTS).find(
    ({ codes, messages }) => codes.test(code) || messages?.test(message),
  );
}
