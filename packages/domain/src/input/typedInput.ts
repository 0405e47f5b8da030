export const SERIAL_PATTERN = /^[A-Z0-9]{12}$/;
export const PAIRING_CODE_PATTERN = /^\d{6}$/;
export const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NAME_LENGTH = 60;

/** Spaces, zero-width marks, and each dash that a keyboard or an input method offers. */
const SEPARATORS = /[\s\u00AD\u200B\u2060\-\u2010-\u2015\u2043\u2212\u2500\u2501\u301C~\u30FC]/g;

/** For serials and pairing codes. Call it on submit: mid-typing it breaks Japanese composition. */
export function normalizeCode(typed: string): string {
  return typed.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
}

/** One line with single spaces, whatever was pasted. The letters stay as the sleeper wrote them. */
export function normalizeName(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\s\u200B\p{Cc}]+/gu, ' ')
    .trim();
}

export function normalizeEmail(typed: string): string {
  return typed.normalize('NFKC').trim().toLowerCase();
}

const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA = 0x60;

/** Evens out width, letter case, accents, separators and the two kana, for both sides of a search. */
export function normalizeSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F_/・]/g, '')
    .replace(SEPARATORS, '')
    .replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA))
    .toLowerCase();
}
