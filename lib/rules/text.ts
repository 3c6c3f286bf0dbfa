export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

const fold = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** True when every word of the search is in the text, whatever its case or accents. */
export function matchesSearch(text: string, search: string) {
  const words = fold(search).split(/\s+/).filter(Boolean);
  return words.every((word) => fold(text).includes(word));
}

export function initialsOf(name: string) {
  const letters = (name.match(/[\p{L}\p{N}]\S*/gu) ?? []).map((word) => [...word][0]);
  return (letters.length > 1 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}

/** Joins the facts that are present into one caption. */
export const joinFacts = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

/** Digits and dashes from any keyboard as plain ASCII, without the marks that pasting brings along. */
export const toWesternDigits = (text: string) =>
  text
    .normalize('NFKC')
    // Arabic and Persian digits each start at a multiple of sixteen.
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\p{Cf}/gu, '');
