import { crc32 } from 'node:zlib';
import {
  encodeYencLines,
  formatUuencodedFile,
  formatYencFile,
} from '../../dev/demo/formats/encodeFiles';
import { extractEmbeddedFiles } from './extractEmbeddedFiles';
import { PartCounter } from './PartCounter';

// Every byte value, then a run of zeros.
const FILE_BYTES = Buffer.from(
  Array.from({ length: 400 }, (_value, index) => Math.min(index, 256)),
);
const INTACT_FILE = { rawName: 'a b.bin', bytes: new Uint8Array(FILE_BYTES), isDamaged: false };
const uuencodedFile = formatUuencodedFile('a b.bin', FILE_BYTES);
const yencFile = formatYencFile('a b.bin', FILE_BYTES);

function extractFiles(body: string) {
  return extractEmbeddedFiles(body, new PartCounter());
}

function formatYencPart(startOffset: number, endOffset: number): string {
  const bytes = FILE_BYTES.subarray(startOffset, endOffset);
  return [
    `=ybegin line=128 size=${FILE_BYTES.length} name=a b.bin`,
    `=ypart begin=${startOffset + 1} end=${endOffset}`,
    encodeYencLines(bytes),
    `=yend size=${bytes.length} pcrc32=${crc32(bytes).toString(16)}`,
  ].join('\n');
}

describe.each([
  ['uuencode', uuencodedFile],
  ['yEnc', yencFile],
])('%s', (_format, encodedFile) => {
  test('separates several files from the text around them', () => {
    expect(extractFiles(`One\n${encodedFile}\nTwo\n${encodedFile}\nThree`)).toMatchObject({
      textBytes: 'One\nTwo\nThree',
      files: [INTACT_FILE, INTACT_FILE],
    });
  });

  const truncatedFile = encodedFile.split('\n').slice(0, 3).join('\n');

  test('keeps the text after a truncated file', () => {
    expect(extractFiles(`${truncatedFile}\n\n-- \nAna`)).toMatchObject({
      textBytes: '\n-- \nAna',
      files: [{ isDamaged: true }],
    });
  });

  test('reads the file after a truncated file', () => {
    const { files } = extractFiles(`${truncatedFile}\n${encodedFile}`);

    expect(files).toMatchObject([{ isDamaged: true }, INTACT_FILE]);
  });

  test('leaves a quoted file in the text', () => {
    expect(extractFiles(encodedFile.replace(/^/gm, '> ')).files).toEqual([]);
  });

  test('leaves a first line without data in the text', () => {
    const body = `${encodedFile.split('\n')[0]}\nis how such a file starts.`;

    expect(extractFiles(body)).toEqual({ textBytes: body, files: [] });
  });
});

test.each([
  ['uuencode with spaces for zeros', uuencodedFile.replaceAll('`', ' ')],
  ['uuencode with stripped spaces', uuencodedFile.replaceAll('`', ' ').replace(/ +$/gm, '')],
  ['uuencode with line checksums', uuencodedFile.replace(/^M.*/gm, '$&X')],
  ['yEnc without a checksum', yencFile.replace(/ crc32=\w+/, '')],
  ['yEnc with a sign-extended checksum', yencFile.replace('crc32=', 'crc32=FFFFFFFF')],
  ['yEnc as a single part', formatYencPart(0, 400)],
  ['yEnc as consecutive parts', `${formatYencPart(0, 150)}\n\n${formatYencPart(150, 400)}`],
])('reads %s', (_description, body) => {
  expect(extractFiles(body)).toMatchObject({ textBytes: '', files: [INTACT_FILE] });
});

test.each([
  ['uuencode with a corrupt line', uuencodedFile.replace(/(\nM.*\nM)./, '$1x')],
  [
    'uuencode with consecutive corrupt lines',
    uuencodedFile.replaceAll('\\', '\xa5').replaceAll('``', '~~'),
  ],
  ['yEnc with a wrong size', yencFile.replace('=yend size=400', '=yend size=401')],
  ['yEnc with a wrong part checksum', formatYencPart(0, 400).replace(/pcrc32=\w+/, 'pcrc32=1')],
  ['one yEnc part of a larger file', formatYencPart(150, 400)],
])('marks %s as damaged', (_description, body) => {
  expect(extractFiles(body)).toMatchObject({ textBytes: '', files: [{ isDamaged: true }] });
});

test('leaves upper-case prose between "begin" and "end" in the text', () => {
  expect(extractFiles('begin 644 times\nMAYBE MORE\nend').files).toEqual([]);
});
