import { OPERATOR_PROGRAM } from "../operatorProgram.js";
import { acceptsLocalReceipts } from "../rights/freeRights.js";

async function checkHealth({ checkDatabase }) {
  await checkDatabase();
  return { status: "ok" };
}

export const serverRoutes = {
  "GET /health": checkHealth,
  "GET /server-info": (call) => ({
    ...call.settings,
    operatorCommand: OPERATOR_PROGRAM,
    acceptsLocalReceipts: acceptsLocalReceipts(call),
  }),
};
