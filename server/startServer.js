import Fastify from "fastify";

import { OperatorError } from "./OperatorError.js";
import { serveWebApp } from "./web/serveWebApp.js";

/** Starts a server and gives its `address` and a `close` that drains it. */
export async function startServer(settings) {
  const { host, port } = settings;
  const app = Fastify();
  await serveWebApp(app, settings);
  app.get("/health", () => ({ status: "ok" }));
  try {
    await app.listen({ host, port });
  } catch (error) {
    throw new OperatorError(`Can't listen on ${host}:${port} (${error.code})`);
  }
  return { address: app.listeningOrigin, close: () => app.close() };
}
