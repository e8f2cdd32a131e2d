import { createQuotation, createReplySubject, isOnlyQuotation } from './replyText';

const PARENT = { fromName: 'Chidi', date: Date.UTC(2027, 0, 9, 8) };

function getQuotedLines(text: string): string[] {
  return createQuotation(PARENT, text).split('\n').slice(1);
}

test.each(['Jupiter', 'Re: Jupiter', 'RE: Re: Jupiter', 'AW: Jupiter'])(
  'a reply to "%s" has one prefix',
  (subject) => {
    expect(createReplySubject(subject)).toBe('Re: Jupiter');
  },
);

test('quotes each line below an attribution', () => {
  expect(createQuotation(PARENT, '> Why?\n\nBecause.\n')).toBe(
    'On 9 Jan 2027, Chidi wrote:\n> > Why?\n>\n> Because.',
  );
});

test('leaves the signature out of the quotation', () => {
  expect(getQuotedLines('Text\n\n-- \nChidi')).toEqual(['> Text']);
});

test('a quoted separator starts no signature', () => {
  expect(getQuotedLines('> -- \nText')).toEqual(['> > --', '> Text']);
});

test('keeps a line that its author wrapped at 80 columns', () => {
  const line = `${'word '.repeat(15)}words`;

  expect(getQuotedLines(line)).toEqual([`> ${line}`]);
});

test('wraps an unwrapped paragraph at its quote depth', () => {
  expect(getQuotedLines(`>${' word'.repeat(20)}`)).toEqual([
    `> >${' word'.repeat(13)}`,
    `> >${' word'.repeat(7)}`,
  ]);
});

test.each([
  ['On 9 Jan 2027, Chidi wrote:\n> Text\n\n\n\n-- \nAna', true],
  ['On 9 Jan 2027, Chidi wrote:\n> Text\n\nYes.', false],
  ['This is what she wrote:', false],
])('isOnlyQuotation(%j) is %s', (body, expected) => {
  expect(isOnlyQuotation(body)).toBe(expected);
});
