// Tries set-aside text again, since an upgrade may have made it readable.
import { updateDocuments } from "../../device/documents";
import { newId } from "../../device/ids";
import { shelvesAmong, updateShelves } from "../../device/sessionArchive";
import {
  listSetAside,
  readUsableSetAside,
  removeSetAside,
} from "../../device/setAside";
import {
  recoveredPreferences,
  recoveredProfile,
  recoveredShelves,
} from "../../rules/backup/recover";
import { monthsHolding, OPEN_SHELF } from "../../rules/storage/sessionShelves";
import {
  documentNamed,
  isStandby,
  originOf,
} from "../../rules/storage/setAside";
import { OUTBOX } from "../../rules/storage/storedData";
import { decodeDocument } from "../../rules/storage/storedText";
import { useAccountStore } from "../account/accountStore";
import { preferencesDocument } from "../settings/preferencesStore";
import { profileDocument } from "../settings/profileStore";
import { readClock } from "../timer/clockStore";
import { reloadEverything } from "./reloadEverything";

function recoverSessions(shelf, { value, isDamaged }) {
  return updateShelves(monthsHolding(value.sessions), (shelves) => {
    const held = Object.values(shelves).flat();
    const heldIds = new Set(held.map(({ id }) => id));
    // Damaged text stays, and is read at every launch, so it may only add.
    const sessions = value.sessions.filter(
      ({ id }) => !isDamaged || !heldIds.has(id),
    );
    const wasRunning = shelf === OPEN_SHELF;
    return recoveredShelves(shelves, sessions, { wasRunning, newId });
  });
}

function recoverFields(name, document, saved) {
  const clock = readClock();
  const isSignedIn = Boolean(useAccountStore.getState().accountId);
  return updateDocuments([document], ([held]) => {
    if (document === profileDocument)
      return [recoveredProfile(held, saved, { ...clock, isSignedIn })];
    if (document === preferencesDocument)
      return [recoveredPreferences(held, saved)];
    // The others say how things stand now, which only a standby knows better.
    return isStandby(name) && document !== OUTBOX ? [saved] : [];
  });
}

async function recover(name) {
  const origin = originOf(name);
  const document =
    [profileDocument, preferencesDocument].find(
      (stored) => stored.name === origin,
    ) ?? documentNamed(origin);
  const text = document && (await readUsableSetAside(name, document));
  if (!text) return;
  const decoded = decodeDocument(document, text);
  if (decoded.isNewer) return;
  const [shelf] = shelvesAmong([origin]);
  if (shelf) await recoverSessions(shelf, decoded);
  if (decoded.isDamaged) return;
  if (!shelf) await recoverFields(name, document, decoded.value);
  // A kill before this only repeats the merge.
  await removeSetAside(name);
}

/** Merges back what can now be read. Rejects if storage can't be read. */
export async function recoverSetAside() {
  const names = await listSetAside();
  if (names.length === 0) return;
  // One that fails waits for the next launch, and holds up no other write.
  for (const name of names) await recover(name).catch(console.warn);
  await reloadEverything();
}
