import { parseParameters } from './parseParameters';

test.each([
  ['a quoted semicolon', 'NAME = "a; b=c.txt"', 'a; b=c.txt'],
  ['an escaped quote', 'name="a \\"b\\".txt"', 'a "b".txt'],
  ['an unescaped Windows path', 'name="C:\\temp\\a.txt"', 'C:\\temp\\a.txt'],
  ['a missing closing quote', 'name="a.txt', 'a.txt'],
  ['unquoted spaces', 'name=my photo (1).jpg; size=3', 'my photo (1).jpg'],
  ['a trailing comment', 'name=a.txt (notes)', 'a.txt'],
  ['a missing semicolon', 'size=3 name=a.txt format=flowed', 'a.txt'],
  ['a charset and a language', "name*=iso-8859-1'fr'caf%E9.txt", 'café.txt'],
  ['sections out of order', 'name*10=c; name*2=b; name*0=a', 'abc'],
  ['a character split across sections', "name*0*=utf-8''%C3; name*1*=%A9", 'é'],
  ['a percent sign in an unencoded section', "name*0*=utf-8''%41; name*1=%41", 'A%41'],
  ['both a plain and an extended value', "name*=utf-8''%C3%A9; name=e", 'é'],
])('parses %s', (_description, parameters, expectedValue) => {
  expect(parseParameters(`text/plain; ${parameters}`).get('name')).toBe(expectedValue);
});
