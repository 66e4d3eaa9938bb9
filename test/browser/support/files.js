// Real downloads and uploads, from Settings.
import { readFile } from "node:fs/promises";

/** Taps a button, and gives the { name, text } of the file that it downloads. */
export async function download(phone, button) {
  const [file] = await Promise.all([
    phone.page.waitForEvent("download"),
    phone.tap(button),
  ]);
  const text = await readFile(await file.path(), "utf8");
  return { name: file.suggestedFilename(), text };
}

/** Taps a button and chooses a file: { path }, or text, a Buffer or an object to write as JSON. */
export async function upload(phone, button, contents) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent("filechooser"),
    phone.tap(button),
  ]);
  const isRaw = typeof contents === "string" || Buffer.isBuffer(contents);
  await chooser.setFiles(
    contents.path ?? {
      name: "backup.txt",
      mimeType: "application/octet-stream",
      buffer: Buffer.from(isRaw ? contents : JSON.stringify(contents)),
    },
  );
}

export const restoreFrom = (phone, contents) =>
  upload(phone, "Restore", contents);

/** Erases local data, through its question. */
export async function eraseLocalData(phone) {
  await phone.tap("Erase local data");
  await phone.sees("Erase everything on this phone?");
  await phone.tap("Erase local data");
  await phone.sees("Local data erased");
}
