/**
 * Bytes held as a string, one byte per code unit, as `atob` returns them. Hermes splits and
 * searches strings in native code, whereas a loop over a Uint8Array runs in the interpreter.
 */
export type ByteString = string;

// Stays below the argument count limit of Function.prototype.apply.
const CHUNK_BYTE_COUNT = 8192;

export function convertToByteString(bytes: Uint8Array): ByteString {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    chunks.push(Reflect.apply(String.fromCharCode, null, chunk));
  }
  return chunks.join('');
}

export function convertToBytes(byteString: ByteString): Uint8Array<ArrayBuffer> {
  const byteCount = byteString.length;
  const bytes = new Uint8Array(byteCount);
  // Native code copies ASCII. The UTF-8 of any other byte is longer, so the text would not fit.
  if (new TextEncoder().encodeInto(byteString, bytes).read === byteCount) return bytes;
  for (let index = 0; index < byteCount; index++) bytes[index] = byteString.charCodeAt(index);
  return bytes;
}
