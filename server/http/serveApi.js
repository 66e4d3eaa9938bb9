import { Readable } from "node:stream";

import compress from "@fastify/compress";
import * as v from "valibot";

import { MOST_BODY_BYTES } from "../../rules/api/limits.js";
import { Refusal } from "../../rules/api/refusals.js";
import { readRequest } from "../../rules/api/request.js";
import { PathSchema, ROUTES } from "../../rules/api/routes.js";
import { profileRoutes } from "../accounts/profileRoutes.js";
import { signInRoutes } from "../accounts/signInRoutes.js";
import { inviteRoutes } from "../camps/inviteRoutes.js";
import { memberRoutes } from "../camps/memberRoutes.js";
import { ownerRoutes } from "../camps/ownerRoutes.js";
import { firewoodRoutes } from "../firewood/firewoodRoutes.js";
import { sparkRoutes } from "../firewood/sparkRoutes.js";
import { presenceRoutes } from "../live/presenceRoutes.js";
import { rightRoutes } from "../rights/rightRoutes.js";
import { blockRoutes } from "../safety/blockRoutes.js";
import { reportRoutes } from "../safety/reportRoutes.js";
import { syncRoutes } from "../sessions/syncRoutes.js";
import { authenticate } from "./authenticate.js";
import { parseJson } from "./parseJson.js";
import { serverRoutes } from "./serverRoutes.js";

const HANDLERS = {
  ...serverRoutes,
  ...signInRoutes,
  ...profileRoutes,
  ...rightRoutes,
  ...memberRoutes,
  ...ownerRoutes,
  ...inviteRoutes,
  ...firewoodRoutes,
  ...sparkRoutes,
  ...blockRoutes,
  ...reportRoutes,
  ...presenceRoutes,
  ...syncRoutes,
};
// These get a large body unparsed, and read it off the main thread.
const TAKING_BYTES = ["POST /sessions/sync"];
const SMALLEST_COMPRESSED_REPLY = 16 * 1024;

function parseUnlessLarge(bytes, { routeOptions }) {
  const isPassedOn =
    bytes.length > MOST_BODY_BYTES && routeOptions.config.takesBytes;
  return isPassedOn ? bytes : parseJson(bytes);
}

function refuseType() {
  throw new Refusal("not_json");
}

function readJsonBodies(api) {
  api.removeAllContentTypeParsers();
  const parsers = { "application/json": parseUnlessLarge, "*": refuseType };
  for (const [type, parse] of Object.entries(parsers)) {
    // Clients send an empty body under all sorts of types when a route takes nothing.
    api.addContentTypeParser(
      type,
      { parseAs: "buffer" },
      async (request, bytes) =>
        bytes.length > 0 ? parse(bytes, request) : undefined,
    );
  }
}

function readBody(schema, body) {
  return Buffer.isBuffer(body) ? body : readRequest(schema, body ?? undefined);
}

function addRoute(api, services, name) {
  const [method, url] = name.split(" ");
  const { access, body, query, reply, mostBytes } = ROUTES[name];
  api.route({
    method,
    url,
    bodyLimit: mostBytes,
    config: { takesBytes: TAKING_BYTES.includes(name) },
    // Before the body is read, so that a stranger can't make the server parse a large one.
    async onRequest(request, response) {
      response.header("Cache-Control", "no-store");
      const token = request.headers.authorization?.replace(/^Bearer +/i, "");
      request.user = await authenticate(services, {
        token,
        access,
        address: request.ip,
      });
    },
    async handler(request, response) {
      const result = await HANDLERS[name]({
        ...services,
        request,
        user: request.user,
        address: request.ip,
        params: readRequest(PathSchema, request.params),
        query: query && readRequest(query, request.query),
        body: body && readBody(body, request.body),
      });
      // A reply too long to check and write in one go comes as finished JSON.
      if (Buffer.isBuffer(result) || result instanceof Readable)
        return response.type("application/json; charset=utf-8").send(result);
      return v.parse(reply, result);
    },
  });
}

/** A Fastify plugin with every route. A handler gets the services and the checked request. */
export async function serveApi(api, { services }) {
  await api.register(compress, {
    encodings: ["gzip"],
    threshold: SMALLEST_COMPRESSED_REPLY,
    globalDecompression: false,
  });
  api.decorateRequest("user", null);
  readJsonBodies(api);
  for (const name of Object.keys(ROUTES)) addRoute(api, services, name);
}
