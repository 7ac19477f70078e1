import { chooseRestoredName } from './backupFormat';

test.each([
  [[], 'Mom'],
  [['Mom'], 'Mom (restored)'],
  [['Mom', 'Mom (restored)'], 'Mom (restored 2)'],
])('chooseRestoredName with existingNames %j returns %j', (existingNames, expected) => {
  expect(chooseRestoredName('Mom', existingNames)).toBe(expected);
});
