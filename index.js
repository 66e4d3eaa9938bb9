import { registerRootComponent } from "expo";

import App from "./App";
import { onAction } from "./device/notifier";
import { watchForNewVersion } from "./device/offlineCopy";
import { launch } from "./stores/managers/launch";
import { whenStored } from "./stores/storage/storageStore";
import { refreshAlerts } from "./stores/timer/alertsStore";
import { pressNotificationButton } from "./stores/timer/timerStore";

launch();
watchForNewVersion();

// The system may end the app as soon as this resolves.
onAction(async (press) => {
  await launch();
  pressNotificationButton(press);
  await Promise.all([whenStored(), refreshAlerts()]);
  const { tellServer } = await import("./AfterFirstFrame");
  await tellServer();
});

registerRootComponent(App);
