// U+2800 is the blank Braille pattern, which renders as a space but has no such Unicode property.
const INVISIBLE_CHARACTER_PATTERN = /[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

export function hasVisibleCharacter(text: string): boolean {
  return removeInvisibleCharacters(text) !== '';
}

/** Removes differences of case and character width: `Ａｍｙ` becomes `amy`. */
export function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}
