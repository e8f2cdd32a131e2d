import { convertToByteString } from '../../primitives/byteString';

export interface Dimensions {
  width: number;
  height: number;
}

export interface RasterInfo extends Dimensions {
  format: 'png' | 'gif' | 'jpeg' | 'webp' | 'bmp';
}

const SIGNATURE_BYTE_COUNT = 16;
const JPEG_EXIF_MARKER = 0xffe1;
// Baseline, extended and progressive: the kinds of frame that phones decode.
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
// An Exif Orientation entry, in either byte order, whose value (5 to 8) swaps width and height.
const TRANSPOSED_ORIENTATION =
  /\x01\x12\0\x03\0\0\0\x01\0[\x05-\x08]|\x12\x01\x03\0\x01\0\0\0[\x05-\x08]/;
const WEBP_DIMENSION_MASK = 0x3fff;

function readJpegDimensions(bytes: Uint8Array, view: DataView): Dimensions {
  let isTransposed = false;
  let offset = 2;
  while (!JPEG_FRAME_MARKERS.includes(view.getUint16(offset))) {
    if (view.getUint8(offset) !== 0xff) throw new RangeError(`No JPEG marker at offset ${offset}`);
    const segmentEnd = offset + 2 + view.getUint16(offset + 2);
    if (view.getUint16(offset) === JPEG_EXIF_MARKER) {
      const segment = convertToByteString(bytes.subarray(offset, segmentEnd));
      isTransposed ||= TRANSPOSED_ORIENTATION.test(segment);
    }
    offset = segmentEnd;
  }
  const height = view.getUint16(offset + 5);
  const width = view.getUint16(offset + 7);
  return isTransposed ? { width: height, height: width } : { width, height };
}

/** Reads the first chunk of a lossy, lossless or extended file (RFC 9649). */
function readWebpDimensions(view: DataView, chunkType: string): Dimensions {
  if (chunkType === 'VP8 ') {
    return {
      width: view.getUint16(26, true) & WEBP_DIMENSION_MASK,
      height: view.getUint16(28, true) & WEBP_DIMENSION_MASK,
    };
  }
  if (chunkType === 'VP8L') {
    const bits = view.getUint32(21, true);
    return {
      width: (bits & WEBP_DIMENSION_MASK) + 1,
      height: ((bits >>> 14) & WEBP_DIMENSION_MASK) + 1,
    };
  }
  const readUint24 = (offset: number) => view.getUint32(offset, true) & 0xffffff;
  return { width: readUint24(24) + 1, height: readUint24(27) + 1 };
}

function parseFileHeader(bytes: Uint8Array): RasterInfo | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const signature = convertToByteString(bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  if (signature.startsWith('\x89PNG\r\n\x1a\n')) {
    return { format: 'png', width: view.getUint32(16), height: view.getUint32(20) };
  }
  if (signature.startsWith('GIF8')) {
    return { format: 'gif', width: view.getUint16(6, true), height: view.getUint16(8, true) };
  }
  if (signature.startsWith('\xff\xd8\xff')) {
    return { format: 'jpeg', ...readJpegDimensions(bytes, view) };
  }
  if (signature.startsWith('RIFF') && signature.startsWith('WEBP', 8)) {
    return { format: 'webp', ...readWebpDimensions(view, signature.slice(12)) };
  }
  if (signature.startsWith('BM') && signature.startsWith('\0\0\0\0', 6)) {
    // A negative height means that the rows are stored from the top down.
    const height = Math.abs(view.getInt32(22, true));
    return { format: 'bmp', width: view.getInt32(18, true), height };
  }
  return null;
}

/**
 * Returns the format and pixel size of a raster image, or null for any other content. The declared
 * media type is not used: image views would render an SVG document that is labelled image/png.
 */
export function readRasterInfo(bytes: Uint8Array): RasterInfo | null {
  try {
    const info = parseFileHeader(bytes);
    return info && info.width > 0 && info.height > 0 ? info : null;
  } catch (error) {
    // DataView throws a RangeError when the file ends inside its header.
    if (error instanceof RangeError) return null;
    throw error;
  }
}
