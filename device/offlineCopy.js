/** An installed app already opens without the network, and its store upgrades it. */
export function keepOfflineCopy() {}

/** An installed app never finds a newer copy of itself. */
export function openNewVersion() {}
