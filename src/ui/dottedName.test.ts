import { isDottedName, truncateDottedName } from './dottedName';

test.each([
  ['comp.lang.c++', true],
  ['Import .newsrc', false],
  ['Anyone...', false],
  ['自作パソコンの電源.入らないとき', false],
])('isDottedName(%j) is %s', (text, expected) => {
  expect(isDottedName(text)).toBe(expected);
});

test('keeps a name of maxLength whole', () => {
  expect(truncateDottedName('comp.lang.c', 11)).toBe('comp.lang.c');
});

test('drops the first components of a longer name', () => {
  expect(truncateDottedName('comp.os.linux.development.apps', 20)).toBe('…development.apps');
});

test('keeps a name whose last component exceeds maxLength', () => {
  expect(truncateDottedName('alt.overclocking', 8)).toBe('alt.overclocking');
});
