export { Button } from './Button';
export type { IAction } from './Button.typings';
