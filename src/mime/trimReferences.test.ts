import { trimReferences } from './trimReferences';

function createIds(count: number, length = 20): string[] {
  return Array.from({ length: count }, (_, index) => `${`<${index}@`.padEnd(length - 1, 'x')}>`);
}

test('keeps the first id and the newest 19', () => {
  const ids = createIds(45);

  expect(trimReferences(ids)).toEqual([ids[0], ...ids.slice(-19)]);
});

test('keeps the first id and the last two when no more fit in 998 characters', () => {
  const ids = createIds(10, 250);

  expect(trimReferences(ids)).toEqual([ids[0], ...ids.slice(-2)]);
});

test.each(['<cut@exam', '<no-at-sign>', '<a b@c>', '<a@b@c>', '<é@b>', ...createIds(1, 251)])(
  'drops the damaged id %#',
  (damagedId) => {
    expect(trimReferences(['<a@b>', damagedId, '<c@d>'])).toEqual(['<a@b>', '<c@d>']);
  },
);
