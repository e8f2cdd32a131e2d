import { AppError } from '../primitives/AppError';
import type { ByteString } from '../primitives/byteString';
import type { NumberRange } from '../primitives/numberRange';
import { limitOverview } from './limitOverview';
import type { NntpClient } from './NntpClient';
import { parseOverviewLine, type Overview } from './parseOverviewLine';
import { createResponseError, ResponseCode, splitSegment, type Response } from './response';

export interface OverviewRequest {
  groupName: ByteString;
  range: NumberRange;
  /** Called once, and only with the whole range. */
  onOverviews(overviews: Overview[]): Promise<void>;
  onError(error: AppError): Promise<void>;
}

// For a range with no articles, OVER answers 423 and XOVER answers 420.
const SUCCESS_CODES = new Set<number>([
  ResponseCode.overviewFollows,
  ResponseCode.noSuchArticleNumber,
  ResponseCode.noCurrentArticle,
]);

/** Returns at most one overview per number of `range`, however many lines the server sent. */
function parseOverviews({ segments }: Response, { low, high }: NumberRange): Overview[] {
  const overviewsByNumber = new Map<number, Overview>();
  for (const segment of segments) {
    for (const line of splitSegment(segment)) {
      const overview = parseOverviewLine(line);
      if (overview && overview.articleNumber >= low && overview.articleNumber <= high) {
        overviewsByNumber.set(overview.articleNumber, limitOverview(overview));
      }
    }
  }
  return [...overviewsByNumber.values()];
}

/** Returns the article number at which a truncated response resumes, or NaN when it has none. */
function getResumeNumber({ segments }: Response): number {
  const lastLines = segments.slice(-2).flatMap(splitSegment);
  const lastNumber = Number.parseInt(lastLines.at(-1) ?? '', 10);
  // A line that exceeds the response limit by itself is skipped.
  return lastLines.length === 1 ? lastNumber + 1 : lastNumber;
}

/** Completes `request`, or returns the request for the numbers that a truncated response lacks. */
async function handleResponse(
  request: OverviewRequest,
  response: Response,
): Promise<OverviewRequest | void> {
  if (!SUCCESS_CODES.has(response.code)) return request.onError(createResponseError(response));
  const { low, high } = request.range;
  const nextNumber = response.isTruncated ? getResumeNumber(response) : high + 1;
  if (Number.isNaN(nextNumber) || nextNumber <= low) {
    const message = `Overview of ${low}-${high} exceeds the size limit and cannot be resumed`;
    return request.onError(new AppError('limitExceeded', message));
  }
  const overviews = parseOverviews(response, { low, high: Math.min(high, nextNumber - 1) });
  if (nextNumber > high) return request.onOverviews(overviews);
  return {
    ...request,
    range: { low: nextNumber, high },
    onOverviews: (laterOverviews) => request.onOverviews([...overviews, ...laterOverviews]),
  };
}

/** Sends GROUP and OVER for every request in one round trip, and falls back to XOVER once. */
export async function fetchOverviews(
  client: NntpClient,
  requests: OverviewRequest[],
): Promise<void> {
  const unsentRequests = [...requests];
  while (unsentRequests.length > 0) {
    const { overviewCommand } = client;
    await client.runPipeline(
      unsentRequests.splice(0).map((request) => ({
        groupName: request.groupName,
        command: `${overviewCommand} ${request.range.low}-${request.range.high}`,
        onResponse: async (response) => {
          if (overviewCommand === 'OVER' && response.code === ResponseCode.unknownCommand) {
            client.overviewCommand = 'XOVER';
            unsentRequests.push(request);
            return;
          }
          const nextRequest = await handleResponse(request, response);
          if (nextRequest) unsentRequests.push(nextRequest);
        },
      })),
    );
  }
}
