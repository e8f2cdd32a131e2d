import type { ByteString } from '../primitives/byteString';
import { decodeHeaderText } from './decodeHeaderText';

export interface Sender {
  /** The display name, or the address when there is none. */
  fromName: string;
  fromAddress: string;
}

// The first mailbox of "Name <address>, Name <address>".
const FIRST_MAILBOX = /^(?:"[^"\\]*")?[^"<]*<[^<>@]*@[^<>]*>(?= *,)/;
const ADDRESS_THEN_COMMENT = /^([^ "<(]+) *\((.*)\)$/;
const QUOTED_NAME_THEN_ADDRESS = /^(".*") +([^ "]+)$/;
const COMMENT_THEN_ADDRESS = /^\((.*)\) *([^ ()]+)$/;

function unquoteName(name: string): string {
  if (!name.startsWith('"') && !name.includes('\\')) return name;
  return name
    .replace(/^"(.*)"$/, '$1')
    .replace(/\\(["\\()])/g, '$1')
    .trim();
}

function createSender(name = '', address = ''): Sender {
  const fromAddress = address.trim();
  return { fromName: unquoteName(name.trim()) || fromAddress, fromAddress };
}

/** Splits "text (comment)". The comment can be nested or lack its closing parenthesis. */
function splitComment(value: string): { text: string; comment: string } {
  const commentOffset = value.indexOf('(');
  if (commentOffset === -1) return { text: value, comment: '' };
  const endOffset = value.endsWith(')') ? -1 : value.length;
  return {
    text: value.slice(0, commentOffset),
    comment: value.slice(commentOffset + 1, endOffset),
  };
}

function parseAngleAddress(mailbox: string, openingOffset: number): Sender {
  const name = mailbox.slice(0, openingOffset);
  const closingOffset = mailbox.indexOf('>', openingOffset);
  if (closingOffset === -1) return createSender(name, mailbox.slice(openingOffset + 1));
  const address = mailbox.slice(openingOffset + 1, closingOffset);
  return createSender(name || splitComment(mailbox.slice(closingOffset)).comment, address);
}

function parseMailbox(mailbox: string): Sender {
  const commentMatch = mailbox.endsWith(')') ? ADDRESS_THEN_COMMENT.exec(mailbox) : null;
  if (commentMatch) return createSender(commentMatch[2], commentMatch[1]);

  // A display name can contain "<" too.
  const openingOffset = mailbox.lastIndexOf('<');
  if (openingOffset !== -1) return parseAngleAddress(mailbox, openingOffset);

  const nameMatch = QUOTED_NAME_THEN_ADDRESS.exec(mailbox) ?? COMMENT_THEN_ADDRESS.exec(mailbox);
  if (nameMatch) return createSender(nameMatch[1], nameMatch[2]);

  const { text, comment } = splitComment(mailbox);
  return createSender(comment, text);
}

/** Parses "Name <address>", "address (Name)" or a bare address. The address is not validated. */
export function parseFrom(value: ByteString, charset: string): Sender {
  // Decoding comes first because the second byte of a Big5 character can be a backslash.
  const mailboxes = decodeHeaderText(value, charset);
  const firstMailbox = mailboxes.includes(',') ? FIRST_MAILBOX.exec(mailboxes)?.[0] : undefined;
  return parseMailbox(firstMailbox ?? mailboxes);
}
