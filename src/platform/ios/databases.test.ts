import { openDatabaseSync } from 'expo-sqlite';

import { databases } from './databases';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

function createFixture() {
  const result = { changes: 2, getAllSync: () => [{ id: 'a' }], resetSync: jest.fn() };
  const statement = { executeSync: jest.fn(() => result), finalizeSync: jest.fn() };
  const connection = { prepareSync: jest.fn(() => statement), closeSync: jest.fn() };
  openDatabaseSync.mockReturnValue(connection);
  return { database: databases.open('account.db'), connection, statement, result };
}

function throwError(message) {
  return () => {
    throw new Error(message);
  };
}

test('prepares a statement once for repeated SQL', () => {
  const { database, connection } = createFixture();

  database.getAll('SELECT ?', [1]);
  database.getAll('SELECT ?', [2]);

  expect(connection.prepareSync).toHaveBeenCalledTimes(1);
});

test('returns the rows for the bound parameters', () => {
  const { database, statement } = createFixture();

  expect(database.getAll('SELECT ?, ?', ['a', null])).toEqual([{ id: 'a' }]);
  expect(statement.executeSync).toHaveBeenCalledWith(['a', null]);
});

test('resets a statement after use', () => {
  const { database, result } = createFixture();

  expect(database.run('DELETE FROM records')).toBe(2);
  expect(result.resetSync).toHaveBeenCalledTimes(1);
});

test('finalizes cached statements before closing', () => {
  const { database, connection, statement } = createFixture();
  database.run('DELETE FROM records');

  database.close();

  expect(statement.finalizeSync.mock.invocationCallOrder[0]).toBeLessThan(
    connection.closeSync.mock.invocationCallOrder[0],
  );
});

test('throws the original error of a failed statement and still closes', () => {
  const { database, connection, statement } = createFixture();
  statement.executeSync.mockImplementation(throwError('database or disk is full'));
  statement.finalizeSync.mockImplementation(throwError('finalize failed'));

  expect(() => database.run('INSERT INTO records VALUES (1)')).toThrow('disk is full');
  database.close();

  expect(connection.closeSync).toHaveBeenCalled();
});
