import type { ByteString } from '../primitives/byteString';
import { encodeUtf8 } from './charset';

// The limit for a line that holds an encoded-word (RFC 2047, section 2).
const MAX_LINE_LENGTH = 76;
// Yields 60 characters, which fit after "Subject: Re: ".
const MAX_ENCODED_WORD_BYTES = 36;
// Non-ASCII text, text that reads as an encoded-word, and a word too long for a folded line.
const NEEDS_ENCODING = /[^ -~]|=\?|[^ ]{76}/;
// RFC 5322, section 3.2.3.
const ATOMS = /^[\w !#$%&'*+/=?^`{|}~-]*$/;

function convertToSingleLine(text: string): string {
  return text.replace(/[\0-\x1f\x7f]+/g, ' ').trim();
}

/** No character is split between two encoded-words, so each is valid alone. */
function encodeWords(text: string): string {
  const fullChunks: ByteString[] = [];
  let chunk = '';
  for (const character of text) {
    const bytes = encodeUtf8(character);
    if (chunk.length + bytes.length > MAX_ENCODED_WORD_BYTES) {
      fullChunks.push(chunk);
      chunk = '';
    }
    chunk += bytes;
  }
  return [...fullChunks, chunk].map((bytes) => `=?UTF-8?B?${btoa(bytes)}?=`).join(' ');
}

/** "Re: " stays unencoded, so that software which decodes nothing still recognises a reply. */
export function encodeSubject(subject: string): string {
  const text = convertToSingleLine(subject);
  if (!NEEDS_ENCODING.test(text)) return text;
  const prefix = text.startsWith('Re: ') ? 'Re: ' : '';
  return prefix + encodeWords(text.slice(prefix.length));
}

function encodeDisplayName(name: string): string {
  if (NEEDS_ENCODING.test(name)) return encodeWords(name);
  return ATOMS.test(name) ? name : `"${name.replace(/["\\]/g, '\\$&')}"`;
}

export function encodeMailbox(name: string, address: string): string {
  return `${encodeDisplayName(convertToSingleLine(name))} <${address}>`.trimStart();
}

/** Returns the lines of one header, folded before spaces. Throws if `value` has a line break. */
export function foldHeader(name: string, value: ByteString): ByteString[] {
  if (/[\0\r\n]/.test(value)) throw new Error(`Value of header ${name} contains NUL, CR or LF`);
  const [firstWord = '', ...otherWords] = value.match(/ *[^ ]+/g) ?? [];
  const fullLines: ByteString[] = [];
  let line = `${name}: ${firstWord}`;
  for (const word of otherWords) {
    if (line.length + word.length > MAX_LINE_LENGTH) {
      fullLines.push(line);
      line = '';
    }
    line += word;
  }
  return [...fullLines, line];
}
