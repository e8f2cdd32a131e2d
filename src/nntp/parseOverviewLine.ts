import type { ByteString } from '../primitives/byteString';

/** The undecoded fields of one overview line (RFC 3977, section 8.3). */
export interface Overview {
  articleNumber: number;
  subject: ByteString;
  from: ByteString;
  date: ByteString;
  messageId: string;
  references: ByteString;
  byteCount: number;
  lineCount: number;
  /** The number of groups that Xref names; 1 when the field is absent. */
  groupCount: number;
}

function countXrefGroups(optionalFields: ByteString[]): number {
  const xref = optionalFields.find((field) => /^xref:/i.test(field));
  // "Xref: host group:number group:number" has one colon after the name and one per group.
  return xref ? Math.max(1, xref.split(':').length - 2) : 1;
}

/** Returns null for a line without a valid article number or Message-ID. */
export function parseOverviewLine(line: ByteString): Overview | null {
  const fields = line.split('\t');
  const articleNumber = Number(fields[0]);
  const messageId = fields[4]?.trim() ?? '';
  if (!Number.isSafeInteger(articleNumber) || articleNumber < 1) return null;
  if (!/^<[!-~]{1,490}>$/.test(messageId)) return null;
  return {
    articleNumber,
    subject: fields[1] ?? '',
    from: fields[2] ?? '',
    date: fields[3] ?? '',
    messageId,
    references: fields[5] ?? '',
    byteCount: Number(fields[6]) || 0,
    lineCount: Number(fields[7]) || 0,
    groupCount: countXrefGroups(fields.slice(8)),
  };
}
