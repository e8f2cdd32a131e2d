import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { ArticleHeader } from '../../database/headers';
import { useArticleContent } from '../article/useArticleContent';
import { applyRot13 } from './applyRot13';
import { useGetArticleSourceQuery } from './messageApi';
import type { ViewOptions } from './viewOptions';

/** Returns the text that `options` select. It is null until the body has been read. */
export function useShownText(header: ArticleHeader, { layout, isRot13 }: ViewOptions) {
  const { serverId, messageId } = header;
  const { content, error: contentError } = useArticleContent(header);
  // An article that is over a decoding limit has a source but no content.
  const charset = content?.charset ?? 'utf-8';
  const { currentData: source, error: sourceError } = useGetArticleSourceQuery(
    layout === 'source' ? { serverId, messageId, charset } : skipToken,
  );
  const storedText = (layout === 'source' ? source : content?.text) ?? null;
  const text = useMemo(
    () => (storedText && isRot13 ? applyRot13(storedText) : storedText),
    [storedText, isRot13],
  );
  return { text, error: layout === 'source' ? sourceError : contentError };
}
