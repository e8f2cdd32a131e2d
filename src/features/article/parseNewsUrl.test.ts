import { parseNewsUrl } from './parseNewsUrl';

test.each([
  ['news:comp.lang.c', { kind: 'group', groupName: 'comp.lang.c' }],
  ['NEWS:comp.lang.c%2B%2B', { kind: 'group', groupName: 'comp.lang.c++' }],
  ['news:a%2Fb@example.org', { kind: 'article', messageId: '<a/b@example.org>' }],
  ['news:<a@example.org>', { kind: 'article', messageId: '<a@example.org>' }],
  ['news:100%x@example.org', { kind: 'article', messageId: '<100%x@example.org>' }],
  ['news:comp.*', { kind: 'groupList' }],
  ['news://news.example.org', { kind: 'groupList' }],
  ['nntp://news.example.org/a.b/42', { kind: 'group', groupName: 'a.b', articleNumber: 42 }],
])('parses the target of %s', (url, expectedTarget) => {
  expect(parseNewsUrl(url)?.target).toEqual(expectedTarget);
});

test('parses the authority', () => {
  expect(parseNewsUrl('snews://News.Example.org:5563/a.b')?.authority).toEqual({
    host: 'news.example.org',
    port: 5563,
    hasTlsScheme: true,
  });
});

test.each([
  ['another scheme', 'tel:123'],
  ['a line break in a group name', 'news:a.b%0D%0APOST'],
  ['a line break in a Message-ID', 'news:a@example.org%0D%0APOST'],
  ['user information', 'news://ana@news.example.org/a.b'],
])('rejects %s', (_description, url) => {
  expect(parseNewsUrl(url)).toBeNull();
});
