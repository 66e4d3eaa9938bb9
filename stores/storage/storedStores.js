import { readDocuments } from "../../device/documents";
import { storedAccount } from "../account/accountStore";
import { storedImports } from "../import/importsStore";
import { storedMeadow } from "../nights/meadowStore";
import { storedPreferences } from "../settings/preferencesStore";
import { storedProfile } from "../settings/profileStore";
import { storedTimer } from "../timer/timerStore";

const STORES = [
  storedAccount,
  storedPreferences,
  storedProfile,
  storedTimer,
  storedMeadow,
  storedImports,
];

/** Reads the stores' documents: all, or the named ones. */
export async function loadStoredStores(names) {
  const wanted = STORES.filter(
    ({ document }) => names?.includes(document.name) ?? true,
  );
  if (wanted.length === 0) return;
  const values = await readDocuments(wanted.map(({ document }) => document));
  wanted.forEach(({ take }, index) => take(values[index]));
}

export function resetStoredStores() {
  STORES.forEach(({ reset }) => reset());
}
