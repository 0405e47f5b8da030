export { FigureRows } from './FigureRows';
