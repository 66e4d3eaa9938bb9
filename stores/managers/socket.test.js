import { signedUpPhone } from "../../test/support/onlinePhone";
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
