/** From worst to best. */
export const RATINGS = [1, 2, 3, 4, 5] as const;
