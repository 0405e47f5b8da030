/** Keeps a duration in a comment, such as 7 h 12 min, on one line. */
export function bindUnits(comment: string): string {
  return comment.replace(/\d+ (h( \d+ min)?|min)\b/g, (time) => time.replaceAll(' ', '\u00a0'));
}
