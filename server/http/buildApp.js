import Fastify from "fastify";

import { MOST_BODY_BYTES } from "../../rules/api/limits.js";
import { Refusal } from "../../rules/api/refusals.js";
import { MINUTE } from "../../rules/time/units.js";
import { serveWebApp } from "../web/serveWebApp.js";
import { serveApi } from "./serveApi.js";
import { toRefusal } from "./toRefusal.js";

function refuse(error, request, reply) {
  const route = `${request.method} ${request.routeOptions.url}`;
  const { status, body } = toRefusal(error, route);
  if (body.retryAfter) reply.header("Retry-After", body.retryAfter);
  reply.code(status).send(body);
}

/** The HTTP side of the server: the API and the web app, not yet listening. */
export async function buildApp(services) {
  const { trustedProxies } = services.settings;
  const app = Fastify({
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MOST_BODY_BYTES,
    requestTimeout: 2 * MINUTE,
    frameworkErrors: refuse,
    // A request that arrives while draining is answered, and its connection closed.
    return503OnClosing: false,
  });
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) =>
    refuse(new Refusal("not_found"), request, reply),
  );
  await serveWebApp(app, services.settings);
  await app.register(serveApi, { services });
  return app;
}
