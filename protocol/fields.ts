import { z } from 'zod';
import { JOIN_CODE_LENGTH } from './limits';
import { foldText, removeInvisibleCharacters } from './text';

// The Zhuyin ㄧ and the prolonged sound mark are typed in place of a hyphen.
const CODE_SEPARATOR_PATTERN = /[\p{Dash}ㄧー]/gu;
// Chinese keyboards offer the ideographic full stop and middle dots in place of a period.
const HOST_DOT_PATTERN = /[。·‧・]/g;
const HOST_PATTERN = /^[a-z0-9_-]+(\.[a-z0-9_-]+)*$/;
const MAX_TYPED_LENGTH = 300;

function normalizeJoinCode(text: string): string {
  return removeInvisibleCharacters(foldText(text)).replace(CODE_SEPARATOR_PATTERN, '');
}

function normalizeHost(text: string): string {
  return removeInvisibleCharacters(foldText(text))
    .replace(HOST_DOT_PATTERN, '.')
    .replace(/^https?:\/\//, '')
    .replace(/\.?(:\d+)?(\/.*)?$/, '');
}

/** A value that is safe as one segment of a Firestore or Storage path. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

/** Accepts a join code as people type it (`４１８-２０３`) and yields its digits. */
export const joinCodeSchema = z
  .string()
  .max(MAX_TYPED_LENGTH)
  .transform(normalizeJoinCode)
  .pipe(z.string().length(JOIN_CODE_LENGTH).regex(/^\d+$/));

/** Accepts a host as people type it, with a scheme, port or full-width characters, and yields the bare host. */
export const hubHostSchema = z
  .string()
  .max(MAX_TYPED_LENGTH)
  .transform(normalizeHost)
  .pipe(z.string().regex(HOST_PATTERN));

export const hubPortSchema = z.int().min(1).max(65_535);

/** Accepts a Timestamp of the client or Admin SDK and yields epoch milliseconds. */
export const timestampSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(({ seconds, nanoseconds }) => seconds * 1_000 + nanoseconds / 1_000_000);
