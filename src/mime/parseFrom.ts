import type { ByteString } from '../primitives/byteString';
import { decodeHeaderText } from './decodeHeaderText';

export interface Sender {
  /** The display name, or the address when there is none. */
  fromName: string;
  fromAddress: string;
}

function createSender(name: string, address: string): Sender {
  const fromName = name
    .trim()
    .replace(/^"(.*)"$/, '$1')
    .replace(/\\(["\\()])/g, '$1');
  const fromAddress = address.trim();
  return { fromName: fromName || fromAddress, fromAddress };
}

/** Parses "Name <address>", "address (Name)" or a bare address. The address is not validated. */
export function parseFrom(value: ByteString, charset: string): Sender {
  // Decoding comes first because the second byte of a Big5 character can be a backslash.
  const text = decodeHeaderText(value, charset);
  const addressStart = text.lastIndexOf('<');
  const addressEnd = text.indexOf('>', addressStart);
  if (addressStart !== -1 && addressEnd !== -1) {
    return createSender(text.slice(0, addressStart), text.slice(addressStart + 1, addressEnd));
  }
  const commentStart = text.indexOf('(');
  if (commentStart !== -1 && text.endsWith(')')) {
    return createSender(text.slice(commentStart + 1, -1), text.slice(0, commentStart));
  }
  return createSender('', text);
}
