/** The same keys as the English area, so that a missing or stray string fails the type check. */
export type Translated<Area> = {
  [Key in keyof Area]: Area[Key] extends string ? string : Translated<Area[Key]>;
};
