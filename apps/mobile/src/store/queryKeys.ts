// A query's key starts with the topic that makes it stale, and its answer is kept on disk.
export const ACCOUNT_KEY = ['account'] as const;
export const DEVICE_KEY = ['device'] as const;
export const HISTORY_KEY = ['history', 'runs'] as const;
export const SAVINGS_TERMS_KEY = ['savings', 'terms'] as const;
export const NIGHT_SYNC_KEY = ['sessions'] as const;

/** Starts the key of a query that is not kept on disk, such as one that reads the cache itself. */
export const LOCAL = 'local';
/** Starts the key of a query that reads cached nights; it goes stale when nights arrive. */
export const CACHED_NIGHTS_KEY = [LOCAL, 'nights'] as const;
/** The same, for one that also goes stale when epochs arrive. */
export const CACHED_EPOCHS_KEY = [...CACHED_NIGHTS_KEY, 'epochs'] as const;
