import { findSearchMatch } from './findSearchMatch';

test.each([
  ['Warm AIR', 'air', 'AIR'],
  ['Well… the mirror', 'mirror', 'mirror'],
  ['a ﬁne night', 'fine', 'ﬁne'],
  ['un e\u0301te\u0301 chaud', 'été', 'e\u0301te\u0301'],
  ['今晚，觀星', '星', '星'],
])('in "%s", "%s" selects "%s"', (text, searchText, expectedText) => {
  const match = findSearchMatch(text, searchText);

  expect(text.slice(match?.startIndex, match?.endIndex)).toBe(expectedText);
});

test.each(['zebra', ' '])('"%s" has no match', (searchText) => {
  expect(findSearchMatch('Warm air', searchText)).toBeUndefined();
});
