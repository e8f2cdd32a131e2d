import type { ByteString } from '../primitives/byteString';

/** A uuencoded or yEnc file inside a text body. */
export interface EmbeddedFile {
  rawName: ByteString;
  bytes: Uint8Array;
  isDamaged: boolean;
  /** The offset in the body of the first line after the file. */
  endOffset: number;
}
