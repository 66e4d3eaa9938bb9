// Everything that Start can do without. In a browser it is a download of its own.
import { useEffect } from "react";

import Company from "./components/SceneScreen/Company";
import Hint from "./components/SceneScreen/Hint";
import LiftedScenery from "./components/SceneScreen/LiftedScenery";
import SceneNotices from "./components/SceneScreen/SceneNotices";
import SoundToggle from "./components/SceneScreen/SoundToggle";
import SubjectChip from "./components/SceneScreen/SubjectChip";
import Overlays from "./components/shared/navigation/Overlays";
import { useDesk } from "./hooks/SceneScreen/useDesk";
import { CAMP_PAGES } from "./screens/campPages";
import { OWN_PAGES } from "./screens/ownPages";
import { SHEETS } from "./screens/sheets";
import { goOnline } from "./stores/managers/goOnline";
import { followGrowth } from "./stores/managers/growth";
import { followLinks } from "./stores/managers/links";
import { followRewards } from "./stores/managers/rewards";
import { followUpgrades } from "./stores/managers/upgrade";

export { tellServer } from "./stores/managers/localChanges";

const PAGES = { ...OWN_PAGES, ...CAMP_PAGES };

export const sceneParts = {
  Scenery: LiftedScenery,
  Company,
  SubjectChip,
  SoundToggle,
  Hint,
  Notices: SceneNotices,
};

export function OverScene() {
  useEffect(() => goOnline(), []);
  useEffect(() => followUpgrades(), []);
  useEffect(() => followRewards(), []);
  useEffect(() => followGrowth(), []);
  useEffect(() => followLinks(), []);
  useDesk();
  return <Overlays pages={PAGES} sheets={SHEETS} />;
}
