import { applyCodeEdit } from '@/lib/sign-in-code';

it.each([
  ['typing a digit', '48', '482', '482'],
  ['typing a letter', '48', '48x', '48'],
  ['deleting a digit', '482915', '48291', '48291'],
  ['pasting with a space', '', '482 915', '482915'],
  ['pasting the subject line', '', '482915 is your Duly sign-in code', '482915'],
  ['pasting after some digits', '11', '11482-915', '482915'],
  ['pasting after a wrong code', '111111', '111111482915', '482915'],
  ['autofill replacing the text', '11', '482915', '482915'],
  ['typing after a wrong code', '111111', '1111114', '4'],
])('handles %s', (_description, previousCode, text, expected) => {
  expect(applyCodeEdit(previousCode, text)).toBe(expected);
});
