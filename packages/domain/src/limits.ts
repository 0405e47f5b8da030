// What the server allows a call, and so what its clients ask for.
export const MAX_WAIT_SECONDS = 25;
export const MAX_PAGE_SIZE = 1000;
/** Of the commands, or the refusals, in one report of a controller. */
export const MAX_REPORTED_ITEMS = 50;
