import { acceptsLocalReceipts } from "../rights/freeRights.js";

async function checkHealth({ checkDatabase }) {
  await checkDatabase();
  return { status: "ok" };
}

export const serverRoutes = {
  "GET /health": checkHealth,
  "GET /server-info": (call) => ({
    ...call.settings,
    acceptsLocalReceipts: acceptsLocalReceipts(call),
  }),
};
