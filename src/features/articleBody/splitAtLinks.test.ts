import { splitAtLinks } from './splitAtLinks';

test.each([
  ['See https://example.org/a_(b).', 'https://example.org/a_(b)'],
  ['See <URL:http://example.org/a>', 'http://example.org/a'],
  ['See www.example.org/faq, too', 'https://www.example.org/faq'],
  ['Ask in news:comp.lang.c++.', 'news:comp.lang.c++'],
  ['In message news:a$1@example.org...', 'news:a$1@example.org'],
  ['In <news:a1@example.org> you wrote', 'news:a1@example.org'],
  ['(nntp://example.org/sci.astro/12)', 'nntp://example.org/sci.astro/12'],
  ['snews://example.org:563/sci.astro', 'snews://example.org:563/sci.astro'],
])('finds the link in "%s"', (text, expectedUrl) => {
  expect(splitAtLinks(text).flatMap(({ url }) => url ?? [])).toEqual([expectedUrl]);
});

test.each([
  '<a1@example.org>',
  'Edit main.cc',
  'x = 1; //example.org',
  'Good news: it works',
  'ftp://example.org/faq.txt',
])('finds no link in "%s"', (text) => {
  expect(splitAtLinks(text)).toEqual([{ text }]);
});

test('keeps the text around a link', () => {
  const spans = splitAtLinks('See https://example.org now');

  expect(spans.map(({ text }) => text)).toEqual(['See ', 'https://example.org', ' now']);
});
