import { MAX_NAME_LENGTH } from './limits';
import { countCodePoints, foldText, hasVisibleCharacter, removeInvisibleCharacters } from './text';

export type NameError = 'empty' | 'too_long' | 'invalid_character';

// Control characters, lone surrogates, line separators, and bidirectional overrides and isolates.
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u2028-\u202E\u2066-\u2069]/u;

/** Validates `name` after trimming. Returns null when it is valid. */
export function getNameError(name: string): NameError | null {
  const trimmedName = name.trim();
  if (!hasVisibleCharacter(trimmedName)) return 'empty';
  if (countCodePoints(trimmedName) > MAX_NAME_LENGTH) return 'too_long';
  if (FORBIDDEN_CHARACTER_PATTERN.test(trimmedName)) return 'invalid_character';
  return null;
}

/** Two names with the same key are duplicates within a class. */
export function getNameKey(name: string): string {
  // An invisible character can block composition, and NFKC can introduce a space, so remove them twice.
  return removeInvisibleCharacters(foldText(removeInvisibleCharacters(name)));
}
