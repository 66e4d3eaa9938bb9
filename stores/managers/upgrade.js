// Moves to a new version of the web app at the first moment when that disturbs nothing.
import { keepOfflineCopy, openNewVersion } from "../../device/offlineCopy";
import { hasNewsInTab } from "../../device/tabTitle";
import { SECOND } from "../../rules/time/units";
import {
  selectIsSceneCovered,
  useNavigationStore,
} from "../navigation/navigationStore";
import { whenStored } from "../storage/storageStore";
import { currentDial } from "../timer/currentDial";

// Long enough that someone who finishes and starts again isn't interrupted.
const IDLE_SECONDS = 3;

function isIdle() {
  return (
    currentDial().phase === "ready" &&
    !selectIsSceneCovered(useNavigationStore.getState()) &&
    !hasNewsInTab()
  );
}

async function upgradeWhenIdle() {
  let idleSeconds = 0;
  while (idleSeconds < IDLE_SECONDS) {
    await new Promise((resolve) => setTimeout(resolve, SECOND));
    await whenStored();
    idleSeconds = isIdle() ? idleSeconds + 1 : 0;
  }
  openNewVersion();
}

export function followUpgrades() {
  keepOfflineCopy(upgradeWhenIdle);
}
