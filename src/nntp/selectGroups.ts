import { AppError } from '../primitives/AppError';
import type { ByteString } from '../primitives/byteString';
import type { NumberRange } from '../primitives/numberRange';
import type { NntpClient } from './NntpClient';
import { createResponseError, ResponseCode, type Response } from './response';

export type GroupSelection =
  /** `range` is null for a group that holds no articles. */
  { isSelected: true; range: NumberRange | null } | { isSelected: false; error: AppError };

function parseGroupResponse(response: Response): GroupSelection {
  if (response.code !== ResponseCode.groupSelected) {
    return { isSelected: false, error: createResponseError(response) };
  }
  const [count = NaN, low = NaN, high = NaN] = response.text.trim().split(/\s+/, 3).map(Number);
  if (![count, low, high].every(Number.isSafeInteger)) {
    const error = new AppError('unexpectedResponse', 'GROUP response lacks count, low or high');
    return { isSelected: false, error };
  }
  // RFC 3977, section 6.1.1.2 lists the forms of an empty group.
  const isEmpty = count === 0 || high < Math.max(low, 1);
  return { isSelected: true, range: isEmpty ? null : { low: Math.max(low, 1), high } };
}

/** Sends GROUP for every name in one round trip. */
export async function selectGroups(
  client: NntpClient,
  groupNames: ByteString[],
): Promise<Map<ByteString, GroupSelection>> {
  const selections = new Map<ByteString, GroupSelection>();
  await client.runPipeline(
    groupNames.map((groupName) => ({
      command: `GROUP ${groupName}`,
      onResponse: (response) => {
        selections.set(groupName, parseGroupResponse(response));
      },
    })),
  );
  return selections;
}
