import { readdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { SEASONS } from "../../rules/time/seasons.js";

// device/seasonCopy.web.js reads this list.
async function listSeasons(folder) {
  const names = await readdir(folder, { recursive: true });
  const picturesOf = (season) =>
    names
      .filter(
        (name) =>
          path.basename(name).startsWith(`${season}-`) && name.endsWith(".png"),
      )
      .map((name) => `/${name.replaceAll(path.sep, "/")}`)
      .sort();
  const lists = SEASONS.map((season) => [season, picturesOf(season)]);
  await writeFile(
    path.join(folder, "seasons.json"),
    JSON.stringify(Object.fromEntries(lists)),
  );
}

// Its source is copied into the worker, so it can use nothing else from this file.
async function answerWithSeason({ request }) {
  const cache = await globalThis.caches.open("season");
  try {
    return (
      (await cache.match(request, { ignoreVary: true })) ??
      (await fetch(request))
    );
  } catch {
    // If the season turns while offline, the last one's pictures stand in.
    const subjectOf = ({ url }) => url.replace(/[a-z]+-([^/.]+)[^/]*$/, "$1");
    const kept = (await cache.keys()).find(
      (key) => subjectOf(key) === subjectOf(request),
    );
    return kept ? cache.match(kept) : Response.error();
  }
}

/** Writes the worker that keeps the built app for opening offline. The page has it keep one season, and ambient sounds once they are played. */
export async function writeServiceWorker(folder) {
  await listSeasons(folder);
  const { generateSW } = await import("workbox-build");
  await generateSW({
    globDirectory: folder,
    globPatterns: ["**/*.{js,html,css,png,ttf,ico,wav}", "seasons.json"],
    // The default leaves out node_modules, which is where Expo puts the fonts.
    globIgnores: [`**/{${SEASONS}}-*.png`, "**/ambience/**"],
    navigateFallback: "/index.html",
    navigateFallbackAllowlist: [/^\/join\//],
    runtimeCaching: [
      {
        urlPattern: new RegExp(`/(${SEASONS.join("|")})-[^/]+\\.png$`),
        handler: answerWithSeason,
      },
      {
        urlPattern: /\/ambience\//,
        handler: "CacheFirst",
        options: { cacheName: "ambience", expiration: { maxEntries: 8 } },
      },
    ],
    swDest: path.join(folder, "sw.js"),
    maximumFileSizeToCacheInBytes: 8_000_000,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });
}
