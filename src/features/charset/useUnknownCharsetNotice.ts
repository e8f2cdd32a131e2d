import { useEffect } from 'react';
import { showToast } from '../../ui/Toast';
import { getCharsetLabel } from './charsetChoices';

/** Tells the user once that the article's charset was replaced by the fallback. */
export function useUnknownCharsetNotice(unknownCharset: string | undefined): void {
  useEffect(() => {
    if (unknownCharset === undefined) return;
    showToast({
      kind: 'info',
      title: 'Unknown character set',
      message: `“${getCharsetLabel(unknownCharset)}” is shown as ${getCharsetLabel('iso-8859-1')}.`,
    });
  }, [unknownCharset]);
}
