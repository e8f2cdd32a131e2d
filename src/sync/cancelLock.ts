import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { Adapters } from '../adapters/types';
import type { ArticleKey } from '../database/bodies';
import { convertToByteString } from '../primitives/byteString';
import { createRandomId } from './createRandomId';
import { findSecret } from './findSecret';
import { getCancelSecretKey } from './secureStoreKeys';

const SECRET_BYTE_COUNT = 32;

async function getOrCreateSecret(adapters: Adapters, serverId: string): Promise<string> {
  const storedSecret = await findSecret(adapters, getCancelSecretKey(serverId));
  if (storedSecret !== null) return storedSecret;
  const secret = createRandomId(adapters, SECRET_BYTE_COUNT);
  await adapters.secureStore.setItem(getCancelSecretKey(serverId), secret);
  return secret;
}

/** Returns the article's Cancel-Lock value and the matching Cancel-Key (RFC 8315, section 4). */
export async function deriveCancelLock(adapters: Adapters, { serverId, messageId }: ArticleKey) {
  const secret = await getOrCreateSecret(adapters, serverId);
  const key = btoa(convertToByteString(hmac(sha256, utf8ToBytes(secret), utf8ToBytes(messageId))));
  const lock = btoa(convertToByteString(sha256(utf8ToBytes(key))));
  return { cancelKey: `sha256:${key}`, cancelLock: `sha256:${lock}` };
}
