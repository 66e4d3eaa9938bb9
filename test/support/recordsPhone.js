// The pretend phone of phone.js, with files to share and pick, and the actions of Records and Settings.
import { createPhone, settle } from "./phone";

function mockFiles(phone) {
  const files = (phone.files = new Map());
  class File {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get exists() {
      return this.contents().length > 0;
    }
    get size() {
      return files.get(this.uri).length;
    }
    contents = () =>
      [...files.keys()].filter((uri) => uri.startsWith(this.uri));
    create() {}
    write = (text) => files.set(this.uri, text);
    text = async () => files.get(this.uri).toString();
    delete = () => this.contents().forEach((uri) => files.delete(uri));
  }
  jest.doMock("expo-file-system", () => ({
    File,
    Directory: File,
    Paths: { cache: "cache" },
  }));
  jest.doMock("expo-sharing", () => ({
    shareAsync: async (uri) => (phone.shared = files.get(uri)),
  }));
  jest.doMock("expo-document-picker", () => ({
    async getDocumentAsync() {
      if (phone.picked === null) return { canceled: true, assets: null };
      files.set("cache/picked", phone.picked);
      return { canceled: false, assets: [{ uri: "cache/picked" }] };
    },
  }));
  jest.doMock("expo-secure-store", () => ({
    getItemAsync: async () => null,
    deleteItemAsync: async () => {},
  }));
}

export function createRecordsPhone(options) {
  const phone = createPhone(options);
  const { open } = phone;
  mockFiles(phone);

  phone.open = async function openWithRecords() {
    const app = await open();
    const backups = {
      ...require("../../stores/backup/backupStore"),
      ...require("../../stores/backup/eraseLocalData"),
      ...require("../../stores/backup/restoreBackup"),
      ...require("../../stores/backup/shareRecords"),
    };

    // It gives up on a task that a kill has stopped.
    async function outcomeOf(task) {
      task();
      await settle();
      for (let step = 0; step < 40 && jest.getTimerCount() > 1; step++)
        await jest.advanceTimersByTimeAsync(1);
      return backups.useBackupStore.getState();
    }

    return {
      ...app,
      ...require("../../stores/sessions/recordsStore"),
      ...require("../../stores/sessions/historyStore"),
      ...require("../../stores/account/accountStore"),
      ...require("../../stores/sessions/wholeHistory"),
      erase: () => outcomeOf(backups.erase),
      backUp: () => outcomeOf(backups.backUp).then(() => phone.shared),
      exportCsv: () => outcomeOf(backups.exportCsv).then(() => phone.shared),
      restore(file) {
        const isPlainObject = file?.constructor.name === "Object";
        phone.picked = isPlainObject ? JSON.stringify(file) : file;
        return outcomeOf(backups.restore);
      },
    };
  };
  return phone;
}
