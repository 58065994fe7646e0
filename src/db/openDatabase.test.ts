import { openDatabase } from './openDatabase';
import { interceptConnection } from '../../dev/interceptedConnection';
import { createSqlJsConnection, dumpTables } from '../../test/support/sqlJsConnection';

it('switches foreign keys on', async () => {
  const connection = await createSqlJsConnection();
  await openDatabase(connection);

  expect(connection.selectRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

it('refuses a database from a newer release and leaves its bytes untouched', async () => {
  const connection = await createSqlJsConnection();
  await connection.execAsync('CREATE TABLE future (id TEXT); PRAGMA user_version = 99');
  const expectedBytes = connection.exportBytes();

  await expect(openDatabase(connection)).rejects.toThrow('newer version of Penside');
  expect(connection.exportBytes()).toEqual(expectedBytes);
});

it('leaves no table behind when a migration fails', async () => {
  const connection = await createSqlJsConnection();
  const failingConnection = interceptConnection(connection, (sql) => {
    if (sql === 'COMMIT') throw new Error('disk full');
  });

  await expect(openDatabase(failingConnection)).rejects.toThrow('disk full');
  expect(dumpTables(connection)).toEqual({});
});

it('keeps a statement out of a concurrent transaction that rolls back', async () => {
  const connection = await createSqlJsConnection();
  const database = await openDatabase(connection);

  await Promise.allSettled([
    database.runTransaction((transaction) =>
      transaction
        .run("INSERT INTO settings VALUES ('first', '1')")
        .then(() => Promise.reject(new Error('abort'))),
    ),
    database.run("INSERT INTO settings VALUES ('second', '2')"),
  ]);

  expect(connection.selectRows('SELECT name FROM settings')).toEqual([{ name: 'second' }]);
});

it('waits for a transaction of the previous start before it opens the connection again', async () => {
  const connection = await createSqlJsConnection();
  const previousDatabase = await openDatabase(connection);
  void previousDatabase.runTransaction(async (transaction) => {
    await new Promise((resolve) => setTimeout(resolve));
    await transaction.run("INSERT INTO settings VALUES ('first', '1')");
  });

  const database = await openDatabase(connection);

  expect(await database.getAll('SELECT name FROM settings')).toEqual([{ name: 'first' }]);
});
