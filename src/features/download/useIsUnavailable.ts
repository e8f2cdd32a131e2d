import type { ArticleHeader } from '../../database/headers';
import { useIsOffline } from '../shell/useIsOffline';

/** Ends the accessible name of a row whose article is unavailable. */
export const UNAVAILABLE_LABEL = 'Not downloaded';

/** True while the phone is offline and the article's body is not stored. */
export function useIsUnavailable({ bodyState }: Pick<ArticleHeader, 'bodyState'>): boolean {
  const isOffline = useIsOffline();
  return isOffline && bodyState !== 'loaded';
}
