import { isSameName } from './member';

test.each([
  ['  mom ', 'Mom'],
  ["Mom's  care", 'Mom’s care'],
  ['Mom’s care', "Mom's care"],
  ['Jose', 'José'],
])('isSameName accepts %j for %j', (typedName, expectedName) => {
  expect(isSameName(typedName, expectedName)).toBe(true);
});

test.each(['', 'Mo', 'Moms'])('isSameName rejects %j for "Mom"', (typedName) => {
  expect(isSameName(typedName, 'Mom')).toBe(false);
});
