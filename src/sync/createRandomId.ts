import { bytesToHex } from '@noble/hashes/utils.js';
import type { Adapters } from '../adapters/types';

/** Returns `byteCount` random bytes as hexadecimal, which is safe in paths, keys and headers. */
export function createRandomId(adapters: Adapters, byteCount = 8): string {
  return bytesToHex(adapters.getRandomBytes(byteCount));
}
