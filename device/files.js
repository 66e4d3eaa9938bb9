import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const APPLE_TYPES = {
  "application/json": "public.json",
  "text/csv": "public.comma-separated-values-text",
};

function sharedFolder() {
  return new Directory(Paths.cache, "shared");
}

/** Removes the app's own copies of the files that it has handed out. */
export function removeSharedFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/** Hands a text file to the system's share sheet. */
export async function shareFile({ name, mimeType, text }) {
  // The receiving app may read the file after the sheet closes, so it stays until the next one.
  removeSharedFiles();
  const folder = sharedFolder();
  folder.create();
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
}

// The picker can take a second to appear, and refuses a tap made meanwhile.
function ignoreSecondPick(error) {
  if (error.code !== "ERR_PICKING_IN_PROGRESS") throw error;
  return { assets: null };
}

/** Asks for a file. Gives { size, readText, release }, or null if none was chosen. */
export async function pickFile() {
  // Android often labels JSON as something else, so every type is offered.
  const { assets } = await getDocumentAsync({
    type: "*/*",
    copyToCacheDirectory: true,
  }).catch(ignoreSecondPick);
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  return {
    size: copy.size,
    // Unlike copy.text(), this follows a byte order mark, so it reads UTF-16 too.
    readText: async () => legacyHookDecode(await copy.bytes()),
    release: () => copy.exists && copy.delete(),
  };
}
