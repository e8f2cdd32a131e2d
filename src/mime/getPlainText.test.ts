import { getPlainText } from './getPlainText';

test('prefers the text part to the HTML part', () => {
  expect(getPlainText({ textPart: 'Plain', htmlPart: '<p>Rich</p>' })).toBe('Plain');
});

test('converts an HTML quotation to quoted text', () => {
  const htmlPart = '<blockquote>a &amp; b</blockquote><p>c</p>';

  expect(getPlainText({ textPart: '', htmlPart })).toBe('> a & b\n\nc');
});

test('keeps the text inside 10,000 unclosed elements', () => {
  const htmlPart = `<style>p {}</style>${'<b>'.repeat(10_000)}a &amp; b<br>c`;

  expect(getPlainText({ textPart: '', htmlPart })).toBe('a & b\nc');
});
