import type { Adapters } from '../adapters/types';
import { createRandomId } from './createRandomId';

const RANDOM_BYTE_COUNT = 16;

/** Returns a Message-ID that reveals neither the device nor the time. */
export function createMessageId(adapters: Adapters): string {
  return `<${createRandomId(adapters, RANDOM_BYTE_COUNT)}@bobbin.invalid>`;
}
