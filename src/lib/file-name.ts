const SUBJECT_MAX_LENGTH = 80;

function removeUnsafeCharacters(text: string): string {
  return text
    .replace(/[^\p{L}\p{N}&'().,-]+/gu, ' ')
    .replace(/^[ .]+/, '')
    .trim();
}

/** Returns a name such as "ACME JOINERY LIMITED 08412207 2027-01-10.pdf" that any system accepts. */
export function buildPdfFileName(subject: string, ...details: string[]): string {
  const shortSubject = [...removeUnsafeCharacters(subject)].slice(0, SUBJECT_MAX_LENGTH).join('');
  return `${removeUnsafeCharacters([shortSubject, ...details].join(' '))}.pdf`;
}
