export const HAS_BACKGROUND_TASK = false;

/** A page does nothing once it is closed. */
export function registerBackgroundTask(): void {}
