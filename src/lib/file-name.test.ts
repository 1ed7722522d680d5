import { buildPdfFileName } from '@/lib/file-name';

it('joins the subject and its details', () => {
  expect(buildPdfFileName('ACME JOINERY LIMITED', '08412207', '2027-01-10')).toBe(
    'ACME JOINERY LIMITED 08412207 2027-01-10.pdf',
  );
});

it.each([
  ['24/7 GLASS LTD', '24 7 GLASS LTD 1.pdf'],
  ['"><B>OAK</B> & ASH LTD', 'B OAK B & ASH LTD 1.pdf'],
  ['../100% OAK #1?', '100 OAK 1 1.pdf'],
  ['CAFÉ ŴYN LTD', 'CAFÉ ŴYN LTD 1.pdf'],
])('keeps only characters of %s that a path allows', (subject, expected) => {
  expect(buildPdfFileName(subject, '1')).toBe(expected);
});

it('shortens a long subject and keeps the details', () => {
  expect(buildPdfFileName('A'.repeat(160), '12650418')).toBe(`${'A'.repeat(80)} 12650418.pdf`);
});
