import { getDocumentAsync } from "expo-document-picker";

let sharedAddress = null;

/** Removes the app's own copies of the files that it has handed out. */
export function removeSharedFiles() {
  if (sharedAddress) URL.revokeObjectURL(sharedAddress);
  sharedAddress = null;
}

/** Downloads a text file. */
export async function shareFile({ name, mimeType, text }) {
  removeSharedFiles();
  sharedAddress = URL.createObjectURL(new Blob([text], { type: mimeType }));
  const link = document.createElement("a");
  link.href = sharedAddress;
  link.download = name;
  link.click();
}

// Unlike file.text(), this follows a byte order mark, so it reads UTF-16 too.
function readText(file) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });
}

/** Asks for a file. Gives { size, readText, release }, or null if none was chosen. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
  if (!assets?.length) return null;
  const [{ file, uri }] = assets;
  return {
    size: file.size,
    readText: () => readText(file),
    release: () => URL.revokeObjectURL(uri),
  };
}
