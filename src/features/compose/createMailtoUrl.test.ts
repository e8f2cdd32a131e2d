import { formatArticle, type ArticleFields } from '../../../test/fakes/formatArticle';
import { createGroupContext } from '../../../test/support/testContext';
import { decodeArticle } from '../../mime/decodeArticle';
import { convertToBytes } from '../../primitives/byteString';
import { createMailtoUrl } from './createMailtoUrl';

async function createUrl(fields: Omit<ArticleFields, 'id'>): Promise<URL> {
  const parent = { id: 'a', ...fields };
  const header = await (await createGroupContext([parent])).getHeader('a');
  const article = decodeArticle(convertToBytes(formatArticle(parent)), { defaultCharset: 'utf-8' });
  return new URL(createMailtoUrl(header, article));
}

test('carries the subject, the parent id and the quotation', async () => {
  expect(Object.fromEntries((await createUrl({})).searchParams)).toEqual({
    subject: 'Re: Subject a',
    'In-Reply-To': '<a@example.org>',
    body: 'On 5 Jan 2026, Ana wrote:\r\n> Body of a',
  });
});

test('prefers Reply-To to From', async () => {
  const url = await createUrl({ headers: { 'Reply-To': 'Ana <home@example.org>' } });

  expect(url.pathname).toBe('home@example.org');
});

test('neither the address nor the subject can add a field', async () => {
  const url = await createUrl({
    from: '<a@example.org?bcc=b@example.org&>',
    subject: '&bcc=b@example.org',
  });

  expect(url.searchParams.has('bcc')).toBe(false);
});
