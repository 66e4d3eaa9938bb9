import { settle } from "../../test/support/phone";
import { createRecordsPhone } from "../../test/support/recordsPhone";
import { tokyo } from "../../test/support/sessions";

describe.each(["android", "ios"])("on %s", (os) => {
  let phone;
  let app;
  const outcome = () => require("./backupStore").useBackupStore.getState();

  beforeEach(async () => {
    phone = createRecordsPhone({ at: tokyo("12:00"), os });
    app = await phone.open();
  });

  test("a cancelled share is no failure, and the next one works", async () => {
    phone.cancelsShare = true;
    expect(await app.exportCsv()).toBeUndefined();
    expect(outcome()).toEqual({
      task: "export",
      progress: null,
      result: { count: 0 },
    });
    phone.cancelsShare = false;
    expect(JSON.parse(await app.backUp()).sessions).toEqual([]);
    expect(phone.files.size).toBe(1);
  });

  test("a cancelled pick shows nothing and changes nothing", async () => {
    const before = new Map(phone.disk);
    expect(await app.restore(null)).toEqual({ task: null, progress: null });
    expect(phone.disk).toEqual(before);
  });

  test("a second tap while the picker opens is ignored, and the first still restores", async () => {
    const backup = await app.backUp();
    require("./backupStore").dismissOutcome();
    let choose;
    await app.restore(new Promise((resolve) => (choose = resolve)));
    expect(await app.restore(null)).toEqual({ task: null, progress: null });
    choose(backup);
    await settle();
    await jest.advanceTimersByTimeAsync(100);
    expect(outcome()).toMatchObject({ task: "restore", result: { count: 0 } });
  });
});
