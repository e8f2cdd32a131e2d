import { convertToBytes } from '../../primitives/byteString';
import { readRasterInfo } from './readRasterInfo';

const JPEG_FRAME = '\xff\xc0\0\x11\x08\0\x02\0\x03';
const PNG_HEADER = '\x89PNG\r\n\x1a\n\0\0\0\x0dIHDR\0\0\0\x03\0\0\0\x02';

test.each([
  ['png', PNG_HEADER],
  ['gif', 'GIF89a\x03\0\x02\0'],
  ['jpeg', `\xff\xd8\xff\xe0\0\x04JF${JPEG_FRAME}`],
  ['bmp', `BM${'\0'.repeat(16)}\x03\0\0\0\xfe\xff\xff\xff`],
  ['webp', `RIFF\0\0\0\0WEBPVP8 ${'\0'.repeat(10)}\x03\0\x02\0`],
  ['webp', 'RIFF\0\0\0\0WEBPVP8L\0\0\0\0\x2f\x02\x40\0\0'],
  ['webp', `RIFF\0\0\0\0WEBPVP8X${'\0'.repeat(8)}\x02\0\0\x01\0\0VP8 `],
])('reads the dimensions of a %s file (case %#)', (format, header) => {
  expect(readRasterInfo(convertToBytes(header))).toEqual({ format, width: 3, height: 2 });
});

test('swaps the dimensions of a JPEG file that Exif rotates by 90 degrees', () => {
  const exifSegment = '\xff\xe1\0\x0c\x01\x12\0\x03\0\0\0\x01\0\x06';

  const info = readRasterInfo(convertToBytes(`\xff\xd8${exifSegment}${JPEG_FRAME}`));

  expect(info).toMatchObject({ width: 2, height: 3 });
});

test.each([
  ['an SVG document', '<svg width="3" height="2"/>'],
  ['a truncated header', PNG_HEADER.slice(0, 18)],
  ['a zero width', 'GIF89a\0\0\x02\0'],
  ['a JPEG segment of length zero', '\xff\xd8\xff\xe0\0\0\0\0'],
])('returns null for %s', (_description, content) => {
  expect(readRasterInfo(convertToBytes(content))).toBeNull();
});
