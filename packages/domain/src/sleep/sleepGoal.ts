/** How long the sleeper means to sleep each night, in minutes. */
export const SLEEP_GOAL = { default: 7 * 60, min: 4 * 60, max: 12 * 60, step: 15 } as const;
