export const DIAMETER = 92;
export const STROKE = 8;
