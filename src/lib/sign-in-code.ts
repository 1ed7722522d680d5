export const CODE_LENGTH = 6;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/**
 * Returns the code after the input's text changed from `previousCode` to `text`. A whole pasted
 * code, or typing after a complete one, replaces what was there.
 */
export function applyCodeEdit(previousCode: string, text: string): string {
  const addedDigits = text.startsWith(previousCode)
    ? extractDigits(text.slice(previousCode.length))
    : '';
  const isReplacement =
    addedDigits.length >= CODE_LENGTH ||
    (addedDigits !== '' && previousCode.length === CODE_LENGTH);
  return (isReplacement ? addedDigits : extractDigits(text)).slice(0, CODE_LENGTH);
}
