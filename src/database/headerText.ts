import { isCharsetDependent } from '../mime/charset';
import { decodeHeaderText } from '../mime/decodeHeaderText';
import { parseFrom, type Sender } from '../mime/parseFrom';
import type { ByteString } from '../primitives/byteString';
import { memoizeCalls } from '../primitives/memoizeCalls';
import { normalizeSearchText } from '../primitives/normalizeSearchText';
import { normalizeSubject } from '../threading/normalizeSubject';

/** The fields of a header that depend on the group's charset. */
export interface HeaderText extends Sender {
  subject: string;
  subjectKey: string;
  searchSubject: string;
  searchSender: string;
  /** Both raw values are null when every charset decodes them alike. */
  rawSubject: ByteString | null;
  rawFrom: ByteString | null;
}

function decodeSubject(rawSubject: ByteString, charset: string) {
  const subject = decodeHeaderText(rawSubject, charset);
  return {
    subject,
    subjectKey: normalizeSubject(subject),
    searchSubject: normalizeSearchText(subject),
  };
}

function decodeSender(rawFrom: ByteString, charset: string) {
  const { fromName, fromAddress } = parseFrom(rawFrom, charset);
  return { fromName, fromAddress, searchSender: normalizeSearchText(fromName) };
}

/** Serves one batch of headers, in which most subjects and many senders repeat. */
export function createHeaderDecoder(charset: string) {
  const getSubject = memoizeCalls((rawSubject: ByteString) => decodeSubject(rawSubject, charset));
  const getSender = memoizeCalls((rawFrom: ByteString) => decodeSender(rawFrom, charset));
  return (rawSubject: ByteString, rawFrom: ByteString): HeaderText => {
    const { subject, subjectKey, searchSubject } = getSubject(rawSubject);
    const { fromName, fromAddress, searchSender } = getSender(rawFrom);
    const keepsRawValues = isCharsetDependent(rawSubject) || isCharsetDependent(rawFrom);
    return {
      subject,
      subjectKey,
      searchSubject,
      fromName,
      fromAddress,
      searchSender,
      // expo-sqlite truncates text at NUL on iOS.
      rawSubject: keepsRawValues ? rawSubject.replaceAll('\0', ' ') : null,
      rawFrom: keepsRawValues ? rawFrom.replaceAll('\0', ' ') : null,
    };
  };
}

export function decodeHeaderFields(
  rawSubject: ByteString,
  rawFrom: ByteString,
  charset: string,
): HeaderText {
  return createHeaderDecoder(charset)(rawSubject, rawFrom);
}

export const TEXT_COLUMNS =
  'subject, from_name, from_address, subject_key, search_subject, search_sender';

/** Returns the values of TEXT_COLUMNS. */
export function getTextValues(text: HeaderText): string[] {
  const { subject, fromName, fromAddress, subjectKey, searchSubject, searchSender } = text;
  return [subject, fromName, fromAddress, subjectKey, searchSubject, searchSender];
}
