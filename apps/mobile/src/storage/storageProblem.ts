export type StorageProblem = 'storage' | 'otherTab' | 'insecurePage';

/** The likely reason why the databases would not open. */
export function storageProblem(): StorageProblem {
  return 'storage';
}
