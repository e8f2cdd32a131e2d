import { openNodeSqlite } from '../../test/support/openNodeSqlite';
import { Database } from './Database';

async function createDatabase() {
  const database = new Database(openNodeSqlite());
  await database.runQuery('CREATE TABLE items (name TEXT)');
  return database;
}

test('a failed transaction rolls back its own writes and not a concurrent one', async () => {
  const database = await createDatabase();

  await Promise.allSettled([
    database.runTransaction(async (sql) => {
      await sql.runQuery("INSERT INTO items VALUES ('inside')");
      throw new Error('Failure inside the transaction');
    }),
    database.runQuery("INSERT INTO items VALUES ('outside')"),
  ]);

  expect(await database.runQuery('SELECT name FROM items')).toEqual([{ name: 'outside' }]);
});

test('a write that waits for an idle queue lets a sequence of queries finish', async () => {
  const database = await createDatabase();
  const listItems = () => database.runQuery('SELECT name FROM items');

  const [items] = await Promise.all([
    listItems().then(listItems),
    database.waitUntilIdle().then(() => database.runQuery("INSERT INTO items VALUES ('batch')")),
  ]);

  expect(items).toEqual([]);
});
