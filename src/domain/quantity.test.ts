import { formatQuantity, formatQuantityNumber, parseQuantity } from './quantity';

test.each([
  ['.5', 500],
  ['0,5', 500],
  ['1/2', 500],
  ['½', 500],
  ['1,5', 1500],
  ['1 1/2', 1500],
  ['1½', 1500],
  ['1-1/2', 1500],
  [' 2 ', 2000],
  ['２', 2000],
  ['2.', 2000],
  ['0', 0],
  ['0,125', 125],
  ['1.50', 1500],
  ['1.005', 1005],
  ['1,000.5', 1_000_500],
])('parses %j as %d thousandths', (text, quantityThousandths) => {
  expect(parseQuantity(text)).toEqual({ kind: 'valid', quantityThousandths });
});

test.each([
  ['1,000', 'could mean 1000 or 1'],
  ['', 'Enter an amount'],
  ['-1', 'negative'],
  ['1/0', 'unclear'],
  ['11/2', 'unclear'],
  ['1/3', '3 decimal places'],
  ['0.0001', '3 decimal places'],
  ['1e3', 'only a number'],
  ['1 or 2', 'only a number'],
  ['1-2', 'only a number'],
  ['.', 'only a number'],
  ['1000001', 'up to'],
])('rejects %j with a reason that includes %j', (text, expectedReason) => {
  expect(parseQuantity(text)).toEqual({
    kind: 'invalid',
    reason: expect.stringContaining(expectedReason),
  });
});

test('parses its own formatting of 1000.5 to the same quantity', () => {
  expect(parseQuantity(formatQuantityNumber(1_000_500)).quantityThousandths).toBe(1_000_500);
});

test.each([
  [500, 'tablet', 'half tablet'],
  [1000, 'tablet', '1 tablet'],
  [1500, 'tablet', '1.5 tablets'],
  [500, 'mL', '0.5 mL'],
  [0, 'patch', '0 patches'],
])('formats %d thousandths of a %s as %j', (quantityThousandths, unit, expected) => {
  expect(formatQuantity(quantityThousandths, unit).replace(/\s/g, ' ')).toBe(expected);
});
