import type { StorageProblem } from './storageProblem';

/** The browser lends its file system only to a secure page, and to one tab at a time. */
export function storageProblem(): StorageProblem {
  return window.isSecureContext ? 'otherTab' : 'insecurePage';
}
