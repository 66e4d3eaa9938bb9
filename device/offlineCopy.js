/** An installed app already opens without the network. */
export function keepOfflineCopy() {}
