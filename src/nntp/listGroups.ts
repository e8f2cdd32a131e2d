import { AppError } from '../primitives/AppError';
import type { ByteString } from '../primitives/byteString';
import { MAX_GROUP_COUNT } from '../primitives/limits';
import type { NntpClient } from './NntpClient';
import { createResponseError, ResponseCode, type Response } from './response';

export interface ActiveGroup {
  rawName: ByteString;
  low: number;
  high: number;
  /** `y` allows posting, `n` is read-only and `m` is moderated; servers may define others. */
  status: string;
}

export interface GroupDescription {
  rawName: ByteString;
  rawDescription: ByteString;
}

// The patterns avoid \s, which also matches byte 0xA0 inside a multi-byte character.
// A name must fit a command argument of 497 bytes (RFC 3977, section 3.1).
const ACTIVE_LINE = /^([^\0- ]{1,497})[ \t]+(\d{1,20})[ \t]+(\d{1,20})[ \t]+([!-~]{1,498})/;
const DESCRIPTION_LINE = /^([^\0- ]{1,497})[ \t]+([^\0]{0,1000})/;

/** The order is name, high, low, status (RFC 3977, section 7.6.3). */
function parseActiveLine(line: ByteString): ActiveGroup | null {
  const [, rawName, high, low, status] = ACTIVE_LINE.exec(line) ?? [];
  return rawName && status ? { rawName, low: Number(low), high: Number(high), status } : null;
}

function parseDescriptionLine(line: ByteString): GroupDescription | null {
  const [, rawName, rawDescription] = DESCRIPTION_LINE.exec(line) ?? [];
  return rawName && rawDescription ? { rawName, rawDescription } : null;
}

interface ListOptions<Entry> {
  /** Called as entries arrive. After a reconnect the list starts again from its first entry. */
  onEntries(entries: Entry[]): void;
  signal?: AbortSignal;
}

async function streamList<Entry>(
  client: NntpClient,
  command: string,
  parseLine: (line: ByteString) => Entry | null,
  { onEntries, signal }: ListOptions<Entry>,
): Promise<Response> {
  const response = await client.runOperation((session) => {
    let lineCount = 0;
    return session.sendCommand(command, (lines) => {
      lineCount += lines.length;
      if (lineCount > MAX_GROUP_COUNT) {
        throw new AppError('limitExceeded', `${command} returned over ${MAX_GROUP_COUNT} lines`);
      }
      onEntries(lines.map(parseLine).filter((entry) => entry !== null));
    });
  }, signal);
  if (response.isTruncated) {
    throw new AppError('limitExceeded', `${command} was truncated at ${response.byteCount} bytes`);
  }
  return response;
}

export async function listActiveGroups(client: NntpClient, options: ListOptions<ActiveGroup>) {
  const response = await streamList(client, 'LIST', parseActiveLine, options);
  if (response.code !== ResponseCode.listFollows) throw createResponseError(response);
}

/** A server that keeps no descriptions refuses the command, which is not an error. */
export async function listDescriptions(client: NntpClient, options: ListOptions<GroupDescription>) {
  await streamList(client, 'LIST NEWSGROUPS', parseDescriptionLine, options);
}
