import { sendOverHttp } from "./httpTransport";
import { openSocket } from "./socketTransport";

/** Whether the stand-ins answer in place of a server. */
export const IS_DEMO = false;

/** What the app talks to: `send` as in httpTransport, `openSocket` as in socketTransport. */
export const backend = { send: sendOverHttp, openSocket };
