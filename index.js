import { registerRootComponent } from "expo";

import App from "./App";
import { onAction } from "./device/notifier";
import { refreshAlerts } from "./stores/alertsStore";
import { launch } from "./stores/launch";
import { whenStored } from "./stores/storageStore";
import { pressNotificationButton } from "./stores/timerStore";

launch();

// The system may end the app as soon as this resolves.
onAction(async (press) => {
  await launch();
  pressNotificationButton(press);
  await Promise.all([whenStored(), refreshAlerts()]);
  const { tellServer } = await import("./AfterFirstFrame");
  await tellServer();
});

registerRootComponent(App);
