export { NightGraphsDrawing } from './NightGraphsDrawing';
