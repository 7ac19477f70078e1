import { formatExportFileName } from './exportFileName';

function formatFileName(personName) {
  return formatExportFileName('Care log', { personName, display: { today: '2027-01-12' } }, 'pdf');
}

test.each([
  ['José O’Neill-Ngô', 'José O’Neill-Ngô - Care log - 2027-01-12.pdf'],
  ['../../Mom: 100%?', 'Mom 100 - Care log - 2027-01-12.pdf'],
  ['❤', 'Care log - 2027-01-12.pdf'],
])('names the file for %s', (personName, expectedName) => {
  expect(formatFileName(personName)).toBe(expectedName);
});

test('keeps the file name of a long name within 255 bytes', () => {
  expect(Buffer.byteLength(formatFileName('𠮷'.repeat(100)))).toBeLessThanOrEqual(255);
});
