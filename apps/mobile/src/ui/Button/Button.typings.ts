/** A button that another block draws for its caller. */
export interface IAction {
  label: string;
  onPress: () => void;
}
