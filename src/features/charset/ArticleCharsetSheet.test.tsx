import { screen } from '@testing-library/react-native';
import iconv from 'iconv-lite';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderMessage,
} from '../../../test/support/renderApp';
import { createGroupContext } from '../../../test/support/testContext';
import { getSubscription } from '../../database/subscriptions';

const KOI8_LABEL = 'Cyrillic (KOI8-R)';
const IGNORE_SWITCH = 'Ignore this message’s label';

function encodeKoi8(text: string): string {
  return iconv.encode(text, 'koi8-r').toString('latin1');
}

async function renderKoi8Message(declaredCharset?: string) {
  const context = await createGroupContext([
    {
      id: 'a',
      subject: encodeKoi8('Тема'),
      from: `${encodeKoi8('Иван')} <ivan@example.org>`,
      headers: declaredCharset ? { 'Content-Type': `text/plain; charset=${declaredCharset}` } : {},
      body: encodeKoi8('Привет'),
      encoding: 'latin1',
    },
  ]);
  await renderMessage(context, 'a');
  return context;
}

async function forceKoi8() {
  await pressButton('Character set');
  await pressControl('switch', IGNORE_SWITCH);
  await pressControl('radio', KOI8_LABEL);
}

test('each choice previews a line of the article', async () => {
  await renderKoi8Message();

  await pressButton('Character set');
  await advanceTime(1000);

  expect(screen.getByRole('radio', { name: KOI8_LABEL })).toHaveTextContent(/Привет/);
  expect(screen.getByRole('radio', { name: /Windows-1251/ })).toHaveTextContent(/рТЙЧЕФ/);
});

test("a choice re-decodes the group's subjects and senders", async () => {
  const { getHeader } = await renderKoi8Message();

  await pressButton('Character set');
  await pressControl('radio', KOI8_LABEL);

  expect(await getHeader('a')).toMatchObject({ subject: 'Тема', fromName: 'Иван' });
});

test('the hint for replacement characters opens the sheet', async () => {
  await renderKoi8Message();

  await pressButton('Choose');

  expect(screen.getByRole('heading', { name: 'Character set' })).toBeOnTheScreen();
});

test("a declared charset takes precedence over the group's choice", async () => {
  await renderKoi8Message('windows-1251');

  await pressButton('Character set');
  await pressControl('radio', KOI8_LABEL);

  expect(screen.getByText('рТЙЧЕФ')).toBeOnTheScreen();
});

test('ignoring the label re-decodes the article', async () => {
  await renderKoi8Message('windows-1251');

  await forceKoi8();

  expect(screen.getByText('Привет')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Тема' })).toBeOnTheScreen();
});

test('ignoring the label leaves the group unchanged', async () => {
  const { database, subscriptionId } = await renderKoi8Message('windows-1251');

  await forceKoi8();

  expect(await getSubscription(database, subscriptionId)).toMatchObject({ charsetOverride: null });
});

test('forcing a charset discards the text that search has cached', async () => {
  const { database } = await renderKoi8Message('windows-1251');
  await database.runQuery("INSERT OR REPLACE INTO body_texts SELECT id, 'stale' FROM bodies");

  await forceKoi8();

  expect(await database.runQuery('SELECT * FROM body_texts')).toEqual([]);
});

test('turning the switch off restores the declared charset', async () => {
  await renderKoi8Message('windows-1251');
  await forceKoi8();

  await pressButton('Character set');
  await pressControl('switch', IGNORE_SWITCH);

  expect(screen.getByTestId('message-body', { includeHiddenElements: true })).toHaveTextContent(
    /рТЙЧЕФ/,
  );
});

test('an unknown charset shows a notice', async () => {
  await renderKoi8Message('x-martian');

  expect(screen.getByText('“x-martian” is shown as Western (ISO-8859-1).')).toBeOnTheScreen();
});
