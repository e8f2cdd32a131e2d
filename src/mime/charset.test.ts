import { CHARSET_CHOICES } from '../features/charset/charsetChoices';
import { decodeText } from './charset';
import { findCodec } from './charsetLabels';

test.each([
  ['UTF8', '\xf0\x9f\x94\xad', '🔭'],
  ['utf-8', '\xef\xbb\xbfa', 'a'],
  ['utf-16', '\xfe\xff\x00a\x00\xe9', 'aé'],
  ['utf-16le', 'a\x00b\x00', 'ab'],
  ['unicode-1-1-utf-7', 'caf+AOk-', 'café'],
  ['ISO-8859-1', '\x93\x80\x94', '“€”'],
  ['ISO_8859-1:1987', '\x80', '€'],
  ['us-ascii', '\xe9', 'é'],
  ['iso-8859-15', '\xa4', '€'],
  ['iso-8859-2', '\xb1', 'ą'],
  ['x-cp1250', '\xb9', 'ą'],
  ['koi8-r', '\xc4\xc1', 'да'],
  ['koi8-u', '\xa7', 'ї'],
  ['windows-1251', '\xe4\xe0', 'да'],
  ['iso-8859-7', '\xe1', 'α'],
  ['iso-8859-9', '\x80\xf0', '€ğ'],
  ['windows-1257', '\xe2', 'ā'],
  ['iso-8859-8-i', '\xe0', 'א'],
  ['windows-1256', '\xc7', 'ا'],
  ['x-mac-roman', '\x8e', 'é'],
  ['x-x-big5', '\xa4\xa4', '中'],
  ['gb2312', '\x81\x30\x89\x38', 'ß'],
  ['x-sjis', '\x83\x65', 'テ'],
  ['x-euc-jp', '\xa5\xc6', 'テ'],
  ['csISO2022JP', '\x1b$B%F\x1b(B', 'テ'],
  ['iso-2022-jp', '\x1b$B-!\x1b(I1\x1b(B', '①ｱ'],
  ['euc-kr', '\x8c\x63', '똠'],
])('decodes the label %s', (label, bytes, expectedText) => {
  expect(decodeText(bytes, label)).toBe(expectedText);
});

test('has a codec for every charset that the user can choose', () => {
  expect(CHARSET_CHOICES.filter(({ charset }) => !findCodec(charset))).toEqual([]);
});

test.each(['hex', 'base64', 'binary', 'constructor', '_internal', ''])(
  'has no codec for the label "%s"',
  (label) => {
    expect(findCodec(label)).toBeNull();
  },
);

test('replaces invalid UTF-8 without trying another charset', () => {
  expect(decodeText('caf\xe9', 'utf-8')).toBe('caf\ufffd');
});

test('resets ISO-2022-JP to ASCII at each line', () => {
  expect(decodeText('\x1b$B%F\r\nplain', 'iso-2022-jp')).toBe('テ\r\nplain');
});
