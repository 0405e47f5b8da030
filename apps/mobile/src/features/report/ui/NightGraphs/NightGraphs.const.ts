export const CYCLE_HEIGHT = 20;
export const STAGES_TOP = 26;
export const LANE_HEIGHT = 34;
export const MOVEMENT_HEIGHT = 40;
export const PLOT_BOTTOM = STAGES_TOP + 3 * LANE_HEIGHT + 8 + MOVEMENT_HEIGHT;
export const GRAPH_HEIGHT = PLOT_BOTTOM + 22;
