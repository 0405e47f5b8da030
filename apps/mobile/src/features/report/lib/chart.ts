export const STAGE_COLOURS = { awake: 'awake', light: 'lightSleep', deep: 'deepSleep' } as const;

/** The room for labels at the left of a graph. */
export const LABEL_WIDTH = 46;

/** From the middle of a label down to its baseline. */
export const BASELINE = 4;
