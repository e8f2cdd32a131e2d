import {
  createServerFormSchema,
  getInitialValues,
  type ServerFormValues,
} from './serverFormSchema';

function parseForm(values: Partial<ServerFormValues>) {
  return createServerFormSchema().safeParse({
    ...getInitialValues(),
    host: 'news.example.org',
    ...values,
  });
}

test('a new server defaults to TLS on port 563, UTF-8 and 500 headers', () => {
  expect(parseForm({}).data?.settings).toMatchObject({
    useTls: true,
    port: 563,
    defaultCharset: 'utf-8',
    maxFetch: 500,
  });
});

test.each([
  ' News.Example.org ',
  'news.example.org:563',
  'nntps://news.example.org/',
  'news.example.org.',
])('host "%s" gives the same server as the clean form', (host) => {
  expect(parseForm({ host })).toEqual(parseForm({}));
});

test('a port in the host replaces the port field', () => {
  expect(parseForm({ host: '[::1]:1119' }).data?.settings).toMatchObject({
    host: '::1',
    port: 1119,
  });
});

test.each([
  ['host', ''],
  ['host', 'news example org'],
  ['host', 'https://news.example.org'],
  ['port', '0'],
  ['port', 'abc'],
  ['maxFetch', '49'],
  ['maxFetch', '5001'],
  ['posterEmail', 'ana at example'],
  ['posterName', 'Ana\nControl: cancel'],
  ['username', 'a\r\nPOST'],
  ['password', 'a\nb'],
])('rejects %s %j with an error on that field', (fieldName, value) => {
  expect(parseForm({ [fieldName]: value }).error?.issues).toMatchObject([{ path: [fieldName] }]);
});
