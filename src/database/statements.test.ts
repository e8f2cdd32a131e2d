import { openNodeSqlite } from '../../test/support/openNodeSqlite';
import { Database } from './Database';
import { queryValues, runWithRows } from './statements';

test.each([
  ['digits as text', '007'],
  ['JSON as text', '["a", null]'],
  ['quotes, backslashes and control characters', '\'"\\u0041\t\x1b'],
  ['characters outside ASCII', '\x80\xff日本😀'],
  ['a time in milliseconds', 1_800_000_000_000],
  ['null', null],
])('runWithRows stores %s unchanged', async (_description, value) => {
  const database = new Database(openNodeSqlite());
  await database.runScript('CREATE TABLE items (value)');

  await runWithRows(database, (rowQuery) => `INSERT INTO items ${rowQuery}`, [[value]]);

  expect(await queryValues(database, 'SELECT value FROM items')).toEqual([value]);
});
