/** An installed app is upgraded by its store. */
export function watchForNewVersion() {}

/** An installed app already opens without the network. */
export function keepOfflineCopy() {}

/** An installed app never finds a newer copy of itself. */
export function openNewVersion() {}
