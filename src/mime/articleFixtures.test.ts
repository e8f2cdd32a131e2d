import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { decodeArticle, type DecodedArticle, type DecodeOptions } from './decodeArticle';

interface Fixture {
  options: DecodeOptions;
  expected: { textIncludes?: string[]; textExcludes?: string[]; htmlIncludes?: string };
}

const FIXTURE_DIRECTORY = join(__dirname, '../../test/fixtures/articles');
const fixtures: Record<string, Fixture> = JSON.parse(
  readFileSync(join(FIXTURE_DIRECTORY, 'expected.json'), 'utf8'),
);

function convertToFixtureFormat(article: DecodedArticle) {
  return {
    ...article,
    date: article.date === null ? null : new Date(article.date).toISOString().replace('.000', ''),
    attachments: article.attachments.map(({ bytes, ...fields }) => ({
      ...fields,
      size: bytes.length,
      crc32: crc32(bytes).toString(16).padStart(8, '0'),
    })),
  };
}

test('expected.json lists every article fixture', () => {
  const fileNames = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.eml'));

  expect(Object.keys(fixtures).sort()).toEqual(fileNames.sort());
});

test.each(Object.entries(fixtures))('decodes %s', (fileName, { options, expected }) => {
  const { textIncludes = [], textExcludes = [], htmlIncludes, ...expectedFields } = expected;

  const article = decodeArticle(readFileSync(join(FIXTURE_DIRECTORY, fileName)), options);

  expect(convertToFixtureFormat(article)).toMatchObject(expectedFields);
  for (const text of textIncludes) expect(article.textPart).toContain(text);
  for (const text of textExcludes) expect(article.textPart).not.toContain(text);
  if (htmlIncludes) expect(article.htmlPart).toContain(htmlIncludes);
});
