/** The button of a notice, toast or empty state. */
export interface IAction {
  label: string;
  onPress: () => void;
}
