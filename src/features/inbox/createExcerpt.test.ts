import { createExcerpt } from './createExcerpt';

test.each([
  ['a quote and its attribution', 'Ana wrote:\n\n> Question\n> > Older\n\nThe\nanswer'],
  ['a wrapped attribution', 'On 5 Jan 2026, Ana <ana@example.org>\nwrote:\n> Question\nThe answer'],
  ['a quote below the text', 'The answer\nOn Monday, Ana wrote:\n> Question'],
  ['the signature', 'The answer\n-- \nBo'],
  ['a quoted signature', '> Question\n> -- \n> Ana\nThe answer'],
])('leaves out %s', (_name, text) => {
  expect(createExcerpt(text)).toBe('The answer');
});

test('keeps a sentence that introduces a quote', () => {
  expect(createExcerpt('This part is wrong:\n> Ten minutes')).toBe('This part is wrong:');
});

test('starts at a word shortly before the match', () => {
  const text = `${'filler '.repeat(100)}the Mirror cools`;

  expect(createExcerpt(text, 'mirror')).toBe('…filler filler the Mirror cools');
});

test('prefers an unquoted match', () => {
  expect(createExcerpt('> Which mirror?\nThe main mirror.', 'mirror')).toBe('The main mirror.');
});

test('shows a quote that holds the only match', () => {
  expect(createExcerpt('> Which mirror?\nBoth.', 'mirror')).toBe('> Which mirror? Both.');
});

test('does not split a surrogate pair', () => {
  expect(createExcerpt(`a${'🔭'.repeat(500)}`)).toMatch(/^a🔭+$/u);
});
