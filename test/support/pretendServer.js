// The stand-in as the server of pretend phones, with what its operator could do to it.
import { createStandIn } from "../../services/standIn/createStandIn";
import { emptyTables } from "../../services/standIn/tables";

/** A value as it is after travelling, sharing nothing with the sender's. */
export function overTheWire(value) {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

export function createServer() {
  const tables = emptyTables();
  const accountOf = (email) =>
    tables.accounts.find((account) => account.email === email);
  return {
    ...createStandIn({ tables }),
    tables,
    accountOf,
    sessionIdsOf: (email) => accountOf(email).sessions.map(({ id }) => id),
    backUp: () => overTheWire(tables),
    restore: (backup) => Object.assign(tables, overTheWire(backup)),
  };
}
