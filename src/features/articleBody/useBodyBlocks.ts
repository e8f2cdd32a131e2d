import { useCallback, useMemo, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { foldQuotes } from './foldQuotes';
import { layoutBody } from './layoutBody';

export type BodyMode = 'message' | 'conversation' | 'original';

const NO_KEYS: ReadonlySet<string> = new Set();

/** Returns the rows that show `text`. `toggleQuote` takes the key of a `quoteToggle` block. */
export function useBodyBlocks(text: string, { mode }: { mode: BodyMode }) {
  const isReflowEnabled = useAppSelector((state) => state.settings.isReflowEnabled);
  const layout = useMemo(
    () => layoutBody(text, { isOriginal: mode === 'original', isReflowEnabled }),
    [text, mode, isReflowEnabled],
  );
  // The keys belong to one text, so another text starts with its quotes folded.
  const [expansion, setExpansion] = useState({ text, keys: NO_KEYS });
  const expandedKeys = expansion.text === text ? expansion.keys : NO_KEYS;
  const blocks = useMemo(
    () => foldQuotes(layout, mode === 'conversation' ? 'all' : 'long', expandedKeys),
    [layout, mode, expandedKeys],
  );
  const toggleQuote = useCallback(
    (key: string) => {
      const keys = new Set(expandedKeys);
      if (!keys.delete(key)) keys.add(key);
      setExpansion({ text, keys });
    },
    [text, expandedKeys],
  );
  return { blocks, toggleQuote };
}
