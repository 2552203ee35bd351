export interface NumberChoices {
  /** The real numbers that the operator gave this business. */
  given: string[];
  hasPracticeData: boolean;
}
