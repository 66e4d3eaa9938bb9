import { script } from "./support/run.js";
import { ensureWebBuild } from "./support/webBuild.js";

// The other scripts install first and then build for themselves.
if (!process.env.FOCUS_CAMP_SKIP_BUILD) await script(ensureWebBuild);
