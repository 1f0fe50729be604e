export const JOIN_CODE_LENGTH = 6;

// Excludes the homoglyphs 0, O, 1, I and L.
const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** `getRandomIndex(n)` returns an integer in [0, n). */
export function generateJoinCode(getRandomIndex) {
  const pickCharacter = () => JOIN_CODE_ALPHABET[getRandomIndex(JOIN_CODE_ALPHABET.length)];
  return Array.from({ length: JOIN_CODE_LENGTH }, pickCharacter).join('');
}

/** Accepts a pasted invite link, and a code with any case, spaces, dashes or zero-width marks. */
export function normalizeJoinCode(text) {
  const code = text.match(/invite\/(\w+)/)?.[1] ?? text;
  return code
    .normalize('NFKC')
    .replace(/[\s\u200b-\u2015-]/g, '')
    .toUpperCase();
}
