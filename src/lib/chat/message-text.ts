export const MAX_MESSAGE_LENGTH = 2000;

/** Counts as the server does: the Unicode code points of the trimmed text. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}
