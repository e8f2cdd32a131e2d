import type { Failure } from '../../primitives/AppError';
import { describeFailure } from '../errors/describeFailure';

/** Returns the explanation that Compose shows below the failure's title. */
export function describeSendFailure(failure: Failure): string {
  switch (failure.code) {
    case 'offline':
      return 'Your message is saved. Send it when you are back online.';
    case 'noSuchGroup':
      return `This server has no ${failure.detail}. Correct or remove it, then send again.`;
    case 'cancelled':
    case 'connectionLost':
    case 'timeout':
      return 'Your message is saved. Send it again: it will not be posted twice.';
    default:
      return describeFailure(failure).message;
  }
}
