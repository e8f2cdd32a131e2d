import type { ByteString } from '../primitives/byteString';

// Printable ASCII other than the angle brackets, between angle brackets.
const MESSAGE_ID = /<[!-;=?-~]+>/g;

/** Returns the intact Message-IDs of a References value, in order. */
export function parseReferences(value: ByteString): string[] {
  return value.match(MESSAGE_ID) ?? [];
}
