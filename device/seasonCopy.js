/** An installed app has every season with it. */
export function keepSeasonOffline() {}
