import { isCharsetDependent } from '../mime/charset';
import { decodeHeaderText } from '../mime/decodeHeaderText';
import { parseFrom, type Sender } from '../mime/parseFrom';
import type { ByteString } from '../primitives/byteString';
import { normalizeSearchText } from '../primitives/normalizeSearchText';
import { normalizeSubject } from '../threading/normalizeSubject';

/** The fields of a header that depend on the group's charset. */
export interface HeaderText extends Sender {
  subject: string;
  /** Both raw values are null when every charset decodes them alike. */
  rawSubject: ByteString | null;
  rawFrom: ByteString | null;
}

export function decodeHeaderFields(
  rawSubject: ByteString,
  rawFrom: ByteString,
  charset: string,
): HeaderText {
  const keepsRawValues = isCharsetDependent(rawSubject) || isCharsetDependent(rawFrom);
  const { fromName, fromAddress } = parseFrom(rawFrom, charset);
  return {
    subject: decodeHeaderText(rawSubject, charset),
    fromName,
    fromAddress,
    // expo-sqlite truncates text at NUL on iOS.
    rawSubject: keepsRawValues ? rawSubject.replaceAll('\0', ' ') : null,
    rawFrom: keepsRawValues ? rawFrom.replaceAll('\0', ' ') : null,
  };
}

export const TEXT_COLUMNS =
  'subject, from_name, from_address, subject_key, search_subject, search_sender';

/** Returns the values of TEXT_COLUMNS. */
export function getTextValues({ subject, fromName, fromAddress }: HeaderText): string[] {
  return [
    subject,
    fromName,
    fromAddress,
    normalizeSubject(subject),
    normalizeSearchText(subject),
    normalizeSearchText(fromName),
  ];
}
