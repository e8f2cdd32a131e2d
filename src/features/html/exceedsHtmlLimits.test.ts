import {
  exceedsHtmlLimits,
  MAX_ELEMENT_COUNT,
  MAX_ELEMENT_DEPTH,
  MAX_HTML_LENGTH,
} from './exceedsHtmlLimits';

describe.each([
  ['length', 'a', MAX_HTML_LENGTH],
  ['depth', '<b>', MAX_ELEMENT_DEPTH],
  ['element count', '<p>', MAX_ELEMENT_COUNT],
])('the %s limit', (_name, unit, limit) => {
  test('accepts a document at the limit', () => {
    expect(exceedsHtmlLimits(unit.repeat(limit))).toBe(false);
  });

  test('rejects a document over the limit', () => {
    expect(exceedsHtmlLimits(unit.repeat(limit + 1))).toBe(true);
  });
});
