export interface IQuestionProps {
  /** The rating just given, or null for Skip. Undefined until then. */
  answer: number | null | undefined;
  onAnswer: (rating: number | null) => void;
}
