const SPACES_SIGN_AND_UNIT = /[\s\u200B]|^\s*\+|(points?|pts?|p|ポイント|点)\s*$/gi;
/** Commas only between thousands, so that "9,5" is not taken for 95. */
const IN_DIGITS = /^(\d+|\d{1,3}([,、]\d{3})+)$/;
const IN_JAPANESE_UNITS = /^(?:(\d+)万)?(?:(\d)千)?(\d{0,4})$/;

function readNumber(text: string): number {
  if (IN_DIGITS.test(text)) return Number(text.replace(/\D/g, ''));
  const [, tenThousands = 0, thousands = 0, rest = 0] = IN_JAPANESE_UNITS.exec(text) ?? [];
  return Number(tenThousands) * 10_000 + Number(thousands) * 1000 + Number(rest);
}

/** Reads "1,200", "１２００ポイント" or "1万2千". Null unless it is a whole number from 1 to `max`. */
export function parsePoints(typed: string, max: number): number | null {
  const points = readNumber(typed.normalize('NFKC').replace(SPACES_SIGN_AND_UNIT, ''));
  return points >= 1 && points <= max ? points : null;
}
