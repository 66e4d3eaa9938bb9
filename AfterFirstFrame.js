// Everything that Start can do without. In a browser it is a download of its own.
import { useEffect } from "react";

import Company from "./components/SceneScreen/Company";
import Scenery from "./components/SceneScreen/Scenery";
import SceneNotices from "./components/SceneScreen/SceneNotices";
import Overlays from "./components/shared/Overlays";
import { keepOfflineCopy } from "./device/offlineCopy";
import { CAMP_PAGES } from "./screens/campPages";
import { OWN_PAGES } from "./screens/ownPages";
import { SHEETS } from "./screens/sheets";
import { goOnline } from "./stores/online/goOnline";

export { tellServer } from "./stores/online/goOnline";

const PAGES = { ...OWN_PAGES, ...CAMP_PAGES };

export const sceneParts = { Scenery, Company, Notices: SceneNotices };

export function OverScene() {
  useEffect(() => goOnline(), []);
  useEffect(() => keepOfflineCopy(), []);
  return <Overlays pages={PAGES} sheets={SHEETS} />;
}
