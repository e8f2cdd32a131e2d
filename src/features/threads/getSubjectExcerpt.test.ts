import { getSubjectExcerpt } from './getSubjectExcerpt';

const SUBJECT =
  'Which eyepiece shows the belts of Jupiter best in a small Newtonian with a spherical mirror?';

test('keeps a subject that has no match', () => {
  expect(getSubjectExcerpt(SUBJECT, 'Saturn', false)).toBe(SUBJECT);
});

test('keeps a subject whose match is in the visible lines', () => {
  expect(getSubjectExcerpt(SUBJECT, 'jupiter', false)).toBe(SUBJECT);
});

test('starts at a word shortly before a late match', () => {
  expect(getSubjectExcerpt(SUBJECT, 'mirror', false)).toBe('…with a spherical mirror?');
});

test('allows for the shorter lines of large text', () => {
  expect(getSubjectExcerpt(SUBJECT, 'jupiter', true)).toMatch(/^…belts of Jupiter/);
});

test('counts an ideograph as two columns', () => {
  expect(getSubjectExcerpt(`${'星'.repeat(40)}月`, '月', false)).toBe(`…${'星'.repeat(22)}月`);
});

test('does not split a surrogate pair', () => {
  expect(getSubjectExcerpt(`${'🔭'.repeat(40)}-mirror`, 'mirror', false)).toMatch(/^…🔭+-mirror$/u);
});
