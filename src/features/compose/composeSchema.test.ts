import { composeSchema, type ComposeValues } from './composeSchema';
import { parseGroupList } from './groupList';

const VALUES: ComposeValues = {
  posterName: 'Ana',
  posterEmail: 'ana@example.invalid',
  groups: 'example.test',
  followupTo: '',
  replyTo: '',
  subject: 'Hello',
  body: 'Text',
  image: null,
};

test.each([
  ['posterName', ' '],
  ['posterName', 'Ana\nApproved: yes'],
  ['posterEmail', 'ana@example'],
  ['groups', ' , '],
  ['groups', 'a.b\r\nQUIT'],
  ['followupTo', 'poster a.b'],
  ['replyTo', 'ana'],
  ['subject', ' '],
  ['subject', 'x'.repeat(251)],
  ['body', '\n\n-- \nOnly a signature'],
])('reports an invalid %s (case %#)', (field, value) => {
  const { error } = composeSchema.safeParse({ ...VALUES, [field]: value });

  expect(error?.issues).toMatchObject([{ path: [field] }]);
});

test('counts the subject in characters, not UTF-16 code units', () => {
  expect(composeSchema.safeParse({ ...VALUES, subject: '😀'.repeat(250) }).success).toBe(true);
});

test('accepts commas or spaces between groups and drops a repeated one', () => {
  expect(parseGroupList('a.b, c.d e.f,a.b ')).toEqual(['a.b', 'c.d', 'e.f']);
});
