import { LOCAL } from '@/store/queryKeys';

export const POINTS_KEY = ['savings', 'points'] as const;
export const TERMS_KEY = ['savings', 'terms'] as const;

// The phone writes these two itself. They are kept on disk, and no topic makes them stale.
export const TALLY_KEY = ['savingsTally'] as const;
export const SEEN_KEY = ['savingsSeen'] as const;

/** Followed by the year whose entries it holds. */
export const YEAR_KEY = [LOCAL, 'savingsYear'] as const;
