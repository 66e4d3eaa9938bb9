// The pretend phone of phone.js, with files to share and pick, and the actions of Records and Settings.
import { createPhone, settle } from "./phone";

function mockFiles(phone) {
  const { files, folders } = phone;
  let isPicking = false;
  // As in expo-file-system, a folder must be made once before use, and only what exists can be deleted.
  class File {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
      this.folder = parts[0].uri;
    }
    get exists() {
      return folders.has(this.uri) || files.has(this.uri);
    }
    get size() {
      return files.get(this.uri).length;
    }
    contents = () =>
      [...files.keys()].filter((uri) => uri.startsWith(this.uri));
    create() {
      if (this.exists) throw new Error("It already exists");
      folders.add(this.uri);
    }
    write(text) {
      if (!folders.has(this.folder)) throw new Error("No such directory");
      files.set(this.uri, text);
    }
    bytes = async () => new Uint8Array(Buffer.from(files.get(this.uri)));
    delete() {
      if (!this.exists) throw new Error("It does not exist");
      folders.delete(this.uri);
      this.contents().forEach((uri) => files.delete(uri));
    }
  }
  jest.doMock("expo-file-system", () => ({
    File,
    Directory: File,
    Paths: { cache: "cache" },
  }));
  jest.doMock("expo-sharing", () => ({
    // Both phones resolve with nothing, whether or not the sheet was cancelled.
    async shareAsync(uri) {
      phone.shared = phone.cancelsShare ? undefined : files.get(uri);
    },
  }));
  jest.doMock("expo-document-picker", () => ({
    async getDocumentAsync() {
      if (isPicking)
        throw Object.assign(
          new Error("Different document picking in progress"),
          { code: "ERR_PICKING_IN_PROGRESS" },
        );
      isPicking = true;
      const picked = await Promise.resolve(phone.picked).finally(
        () => (isPicking = false),
      );
      if (picked === null) return { canceled: true, assets: null };
      files.set("cache/picked", picked);
      return { canceled: false, assets: [{ uri: "cache/picked" }] };
    },
  }));
}

export function createRecordsPhone(options) {
  const phone = createPhone(options);
  const { open } = phone;
  phone.files = new Map();
  phone.folders = new Set();
  jest.doMock("expo-secure-store", () => ({
    getItemAsync: async () => null,
    deleteItemAsync: async () => {},
  }));

  phone.open = async function openWithRecords() {
    mockFiles(phone);
    const app = await open();
    const backups = {
      ...require("../../stores/backup/backupStore"),
      ...require("../../stores/backup/eraseLocalData"),
      ...require("../../stores/backup/restoreBackup"),
      ...require("../../stores/backup/shareRecords"),
      ...require("../../stores/import/importFile"),
    };

    // It gives up on a task that a kill has stopped.
    async function outcomeOf(task) {
      task();
      await settle();
      const mostSteps = () =>
        backups.useBackupStore.getState().progress === null ? 40 : 100;
      for (let step = 0; step < mostSteps() && jest.getTimerCount() > 1; step++)
        await jest.advanceTimersByTimeAsync(1);
      return backups.useBackupStore.getState();
    }

    function previewImport(file) {
      phone.picked = file;
      return outcomeOf(backups.previewImport);
    }

    return {
      ...app,
      ...require("../../stores/import/importsStore"),
      ...require("../../stores/sessions/recordsStore"),
      ...require("../../stores/sessions/historyStore"),
      ...require("../../stores/account/accountStore"),
      ...require("../../stores/sessions/wholeHistory"),
      erase: () => outcomeOf(backups.erase),
      backUp: () => outcomeOf(backups.backUp).then(() => phone.shared),
      exportCsv: () => outcomeOf(backups.exportCsv).then(() => phone.shared),
      previewImport,
      async importFile(text) {
        const { result } = await previewImport(text);
        return outcomeOf(() => backups.confirmImport(result.file));
      },
      undoImport: () => outcomeOf(backups.undoImport),
      restore(file) {
        const isPlainObject = file?.constructor.name === "Object";
        phone.picked = isPlainObject ? JSON.stringify(file) : file;
        return outcomeOf(backups.restore);
      },
    };
  };
  return phone;
}
