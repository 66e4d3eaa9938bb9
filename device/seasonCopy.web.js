// The service worker answers from this cache (scripts/support/serviceWorker.js).
const CACHE = "season";

async function keep(season) {
  await navigator.serviceWorker.ready;
  const { [season]: paths } = await (await fetch("/seasons.json")).json();
  const cache = await caches.open(CACHE);
  const kept = (await cache.keys()).map(({ url }) => new URL(url).pathname);
  // The old pictures go only once all the new ones have come.
  await cache.addAll(paths.filter((path) => !kept.includes(path)));
  const outdated = kept.filter((path) => !paths.includes(path));
  await Promise.all(outdated.map((path) => cache.delete(path)));
}

/** Keeps this season's pictures, and no other's, for opening without the network. */
export function keepSeasonOffline(season) {
  if (navigator.serviceWorker) keep(season).catch(console.warn);
}
