import {
  EMAIL_PATTERN,
  MAX_EMAIL_LENGTH,
  MAX_INTENSITY,
  MAX_LEVEL,
  MAX_NAME_LENGTH,
  MAX_PAGE_SIZE,
  MAX_WAIT_SECONDS,
  normalizeCode,
  normalizeEmail,
  SERIAL_PATTERN,
} from '@smart-mattress/domain';
import { z } from 'zod';

const PLAUSIBLE_YEAR = /^(19|2\d)\d\d-/;
const YEAR_MESSAGE = 'must be in the years 1900 to 2999';

export const id = z.string().regex(/^[\w.:-]{1,100}$/, 'must be 1 to 100 letters, digits or _.:-');
export const idParams = z.object({ id });

/** Java leaves out zero seconds, `strftime` the offset's colon, and databases the T. */
function spellOutInstant(text: string): string {
  return text
    .replace(/(?<=^.{10}) /, 'T')
    .replace(/(?<=T\d\d:\d\d)(?=[Z+-])/, ':00')
    .replace(/(?<=[+-]\d\d)(?=\d\d$)/, ':');
}

/** UTC in answers; any offset in requests. */
export const instant = z
  .string()
  .overwrite(spellOutInstant)
  .check(z.iso.datetime({ offset: true }))
  .regex(PLAUSIBLE_YEAR, YEAR_MESSAGE);
export const localDate = z.iso.date().regex(PLAUSIBLE_YEAR, YEAR_MESSAGE);
export const utcOffsets = z.array(z.object({ from: z.string(), minutes: z.number() }));

/** An IANA name. The server, which alone has the zone database, checks that it exists. */
export const timeZone = z.string().trim().min(1).max(64);

export const locale = z.enum(['ja', 'en']);
export type Locale = z.infer<typeof locale>;

export const level = z.int().min(1).max(MAX_LEVEL);
export const intensity = z.int().min(1).max(MAX_INTENSITY);
export const revision = z.int32().min(1);

/** One line of text. PostgreSQL cannot store NUL, and no name needs a control character. */
export function plainText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .regex(/^\P{Cc}*$/u, 'must not contain control characters');
}

export const name = plainText(MAX_NAME_LENGTH).min(1);

export const email = plainText(MAX_EMAIL_LENGTH)
  .overwrite(normalizeEmail)
  .regex(EMAIL_PATTERN, 'must be an email address');

export const password = z.string().min(1).max(1024);

export function typedCode(pattern: RegExp, message: string): z.ZodString {
  return z.string().max(100).overwrite(normalizeCode).regex(pattern, message);
}

export const serial = typedCode(SERIAL_PATTERN, 'must be 12 letters or digits');

export const cursor = z.string().max(400);
export const pageQuery = z.object({
  cursor: cursor.optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(100),
});
export type PageQuery = z.infer<typeof pageQuery>;

/** How long the server may hold the answer while it has no news. */
export const waitSeconds = z.coerce.number<number>().min(0).max(MAX_WAIT_SECONDS).default(0);
