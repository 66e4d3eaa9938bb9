// Changes of format that a default can't cover, such as a renamed field. The
// first step of a list makes version 2, the next version 3. Only ever append.

/**
 * Steps `(data, documentName) => data`. Each document holds its own version and
 * is migrated as it is read, so a kill can't leave one half done.
 */
export const STORAGE_MIGRATIONS = [];

/** Steps `(file) => file`, on a whole backup. */
export const BACKUP_MIGRATIONS = [];
