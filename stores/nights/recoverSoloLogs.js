import {
  listSetAside,
  readUsableSetAside,
  removeSetAside,
} from "../../device/setAside";
import { soloLogsDocument } from "../../rules/nights/ownLogs";
import { SOLO_LOGS_PREFIX } from "../../rules/storage/logNames";
import { originOf } from "../../rules/storage/setAside";
import { decodeDocument } from "../../rules/storage/storedText";
import { storeSoloLogs } from "./soloLogs";

/** Merges back the set-aside solo logs that can now be read. */
export async function recoverSoloLogs() {
  for (const name of await listSetAside()) {
    const origin = originOf(name);
    if (!origin.startsWith(SOLO_LOGS_PREFIX)) continue;
    const document = soloLogsDocument(origin.slice(SOLO_LOGS_PREFIX.length));
    const text = await readUsableSetAside(name, document);
    if (!text) continue;
    const { value, isDamaged, isNewer } = decodeDocument(document, text);
    await storeSoloLogs(value.logs);
    if (!isDamaged && !isNewer) await removeSetAside(name);
  }
}
