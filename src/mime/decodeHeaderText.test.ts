import { decodeHeaderText } from './decodeHeaderText';

test.each([
  ['plain ASCII', '  Re: a = b?  ', 'Re: a = b?'],
  ['a word beside plain text', 'a =?utf-8?Q?=C3=A9?= b', 'a é b'],
  ['a word with no space around it', 'caf=?utf-8?Q?=C3=A9?=s', 'cafés'],
  ['adjacent words in two charsets', '=?latin1?Q?=E9?=\t=?koi8-r?Q?=C4?=', 'éд'],
  ['a character split across Q and B words', '=?UTF-8?Q?=C3?= =?utf8?B?qQ==?=', 'é'],
  ['adjacent UTF-16 words', '=?utf-16?B?/v8AYQ==?= =?utf-16?B?/v8AYg==?=', 'ab'],
  ['a language suffix', '=?utf-8*fr-CA?Q?=C3=A9?=', 'é'],
  ['an unknown charset', '=?x-none?Q?=E9?=', 'é'],
  ['base64 without padding', '=?utf-8?B?w6k?=', 'é'],
  ['a space and a question mark in a payload', '=?utf-8?Q?=C3=A7a va??=', 'ça va?'],
  ['an unterminated word', '=?utf-8?Q?a =?utf-8?Q?b?=', '=?utf-8?Q?a b'],
  ['raw bytes beside a word', '\xc3\xa0 =?latin1?Q?=E9?=', 'à é'],
  ['a raw character that ends in byte 0xA0', 'voil\xc3\xa0', 'voilà'],
  ['encoded control characters', '=?utf-8?Q?a=0D=0A=00b?=', 'a b'],
])('decodes %s', (_description, value, expectedText) => {
  expect(decodeHeaderText(value, 'utf-8')).toBe(expectedText);
});

test('keeps byte 0xA0 between two encoded-words', () => {
  expect(decodeHeaderText('=?cp866?Q?=A4?=\xa0=?cp866?Q?=A9?=', 'cp866')).toBe('дай');
});
