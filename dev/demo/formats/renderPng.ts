import { crc32, deflateSync } from 'node:zlib';

/** 0xRRGGBB. */
export type Colour = number;

const PNG_SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const BIT_DEPTH = 8;
const TRUECOLOUR_TYPE = 2;
const BYTES_PER_PIXEL = 3;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, ...data: Buffer[]): Buffer {
  const content = Buffer.concat([Buffer.from(type), ...data]);
  const dataLength = content.length - type.length;
  return Buffer.concat([encodeUint32(dataLength), content, encodeUint32(crc32(content))]);
}

/** `getColour` receives coordinates whose origin is the centre and whose unit is `height`. */
export function renderPng(
  width: number,
  height: number,
  getColour: (x: number, y: number) => Colour,
): Buffer {
  // Each scanline starts with its filter type, which stays 0 (none).
  const scanlineLength = 1 + width * BYTES_PER_PIXEL;
  const scanlines = Buffer.alloc(scanlineLength * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const colour = getColour((column - width / 2) / height, row / height - 0.5);
      const offset = row * scanlineLength + 1 + column * BYTES_PER_PIXEL;
      scanlines.writeUIntBE(colour, offset, BYTES_PER_PIXEL);
    }
  }
  const format = Buffer.from([BIT_DEPTH, TRUECOLOUR_TYPE, 0, 0, 0]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', encodeUint32(width), encodeUint32(height), format),
    encodeChunk('IDAT', deflateSync(scanlines)),
    encodeChunk('IEND'),
  ]);
}
