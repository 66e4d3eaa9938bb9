import {
  letSync,
  openCamp,
  signedUpPhone,
} from "../../test/support/onlinePhone";
import { tokyo } from "../../test/support/sessions";

test("signing out closes the socket at once", async () => {
  const { app } = await signedUpPhone("fern@example.com", {
    at: tokyo("12:00"),
  });
  const socket = () => app.useConnectionStore.getState().socket;
  expect(socket()).not.toBeNull();
  await app.signOut();
  expect(socket()).toBeNull();
});

test("going from Wi-Fi to cellular with no gap opens a new socket, and is never offline", async () => {
  const { phone, app } = await signedUpPhone("fern@example.com", {
    at: tokyo("12:00"),
  });
  await openCamp(app);
  const offlineStates = new Set();
  app.useConnectionStore.subscribe((connection) =>
    offlineStates.add(app.selectIsOffline(connection)),
  );
  phone.network.switchTo("cellular");
  await letSync();
  app.start();
  await letSync();
  const { id } = phone.server.accountOf("fern@example.com");
  expect(app.usePresenceStore.getState().members[id].state).toBe("focus");
  expect([...offlineStates]).toEqual([false]);
});

test("news of the same network, such as its strength, leaves the socket alone", async () => {
  const { phone, app } = await signedUpPhone("fern@example.com", {
    at: tokyo("12:00"),
  });
  const { socket } = app.useConnectionStore.getState();
  phone.network.switchTo("wifi");
  await letSync();
  expect(app.useConnectionStore.getState().socket).toBe(socket);
});
