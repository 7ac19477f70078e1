import { isTaskOverdue } from './task';

test.each([
  ['2027-01-11', true],
  ['2027-01-12', false],
  [null, false],
])('on 2027-01-12, isTaskOverdue for dueDate %s is %s', (dueDate, expected) => {
  expect(isTaskOverdue({ dueDate, completion: null }, '2027-01-12')).toBe(expected);
});
