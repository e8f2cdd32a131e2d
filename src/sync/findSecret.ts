import type { Adapters } from '../adapters/types';

/** Android throws for a value that it cannot decrypt, which is as lost as a missing one. */
export function findSecret({ secureStore }: Adapters, key: string): Promise<string | null> {
  return secureStore.getItem(key).catch(() => null);
}
