import type { AppError } from '../primitives/AppError';
import type { ByteString } from '../primitives/byteString';
import type { NumberRange } from '../primitives/numberRange';
import type { NntpClient } from './NntpClient';
import { parseOverviewLine, type Overview } from './parseOverviewLine';
import { createResponseError, ResponseCode, type Response } from './response';

export interface OverviewRequest {
  groupName: ByteString;
  range: NumberRange;
  /** Called once, and only with the complete response. */
  onOverviews(overviews: Overview[]): Promise<void>;
  onError(error: AppError): Promise<void>;
}

// For a range with no articles, OVER answers 423 and XOVER answers 420.
const SUCCESS_CODES = new Set<number>([
  ResponseCode.overviewFollows,
  ResponseCode.noSuchArticleNumber,
  ResponseCode.noCurrentArticle,
]);

function handleResponse(request: OverviewRequest, response: Response): Promise<void> {
  if (!SUCCESS_CODES.has(response.code)) return request.onError(createResponseError(response));
  const overviews = response.lines.map(parseOverviewLine).filter((overview) => overview !== null);
  return request.onOverviews(overviews);
}

/** Sends GROUP and OVER for every request in one round trip, and falls back to XOVER once. */
export async function fetchOverviews(
  client: NntpClient,
  requests: OverviewRequest[],
): Promise<void> {
  const { overviewCommand } = client;
  const unsupportedRequests: OverviewRequest[] = [];
  await client.runPipeline(
    requests.map((request) => ({
      groupName: request.groupName,
      command: `${overviewCommand} ${request.range.low}-${request.range.high}`,
      onResponse: async (response) => {
        if (overviewCommand === 'OVER' && response.code === ResponseCode.unknownCommand) {
          unsupportedRequests.push(request);
        } else {
          await handleResponse(request, response);
        }
      },
    })),
  );
  if (unsupportedRequests.length === 0) return;
  client.overviewCommand = 'XOVER';
  await fetchOverviews(client, unsupportedRequests);
}
