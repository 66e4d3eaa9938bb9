// The names of the documents of rules/nights/ownLogs, which opening the app doesn't load.
export const SOLO_LOGS_PREFIX = "solo-logs/";
export const CAMP_LOGS_PREFIX = "camp-logs/";
