import { basename } from "node:path";
import { fileURLToPath } from "node:url";

import fastifyStatic from "@fastify/static";
import helmet from "helmet";

const PAGES_DIR = fileURLToPath(new URL("pages", import.meta.url));
const PAGES = {
  "/delete-account": "delete-account.html",
  "/delete-account.js": "deleteAccount.web.js",
};
const HASHED_NAME = /[.-][0-9a-f]{20,}(@\dx)?\./;

function setCacheHeaders(response, path) {
  response.setHeader("Vary", "Accept-Encoding");
  response.setHeader(
    "Cache-Control",
    HASHED_NAME.test(basename(path))
      ? "public, max-age=31536000, immutable"
      : "no-cache",
  );
}

/** Serves the web app and the server's own pages, and puts security headers on every reply. */
export async function serveWebApp(app, { webDir }) {
  // Fastify's plugin for Helmet would work these out anew for each request.
  const setSecurityHeaders = helmet({
    // HTTPS is the proxy's business; the app must also work over plain HTTP.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        fontSrc: ["'self'", "data:"],
        connectSrc: ["'self'", "data:", "blob:"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook("onRequest", (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders: setCacheHeaders,
  });
  // The app reads the code from its own address, so this answers alike for any.
  app.get("/join/*", (request, reply) =>
    reply.header("X-Robots-Tag", "noindex").sendFile("index.html"),
  );
  for (const [url, file] of Object.entries(PAGES)) {
    app.get(url, (request, reply) => reply.sendFile(file, PAGES_DIR));
  }
}
