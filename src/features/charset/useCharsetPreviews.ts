import { useEffect, useState } from 'react';
import type { ArticleKey } from '../../database/bodies';
import { motion } from '../../ui/tokens';
import { useRunAction } from '../errors/useRunAction';
import { readRawBytes } from './charsetActions';
import { CHARSET_CHOICES } from './charsetChoices';
import { getPreviewLine } from './getPreviewLine';

// The rows have their final height from the start.
const PENDING_PREVIEWS = Object.fromEntries(CHARSET_CHOICES.map(({ charset }) => [charset, '…']));

function waitForTimeout(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/**
 * Returns a line of the stored article in each charset. A charset's first use loads its table, so
 * the previews start after the sheet has opened, and each runs in a task of its own.
 */
export function useCharsetPreviews({ serverId, messageId }: ArticleKey): Record<string, string> {
  const runAction = useRunAction();
  const [previews, setPreviews] = useState(PENDING_PREVIEWS);

  useEffect(() => {
    let isCurrent = true;
    void runAction(async (dispatch) => {
      await waitForTimeout(motion.pagingMs);
      const rawBytes = await dispatch(readRawBytes({ serverId, messageId }));
      for (const { charset } of CHARSET_CHOICES) {
        if (!isCurrent || !rawBytes) return;
        const preview = getPreviewLine(rawBytes, charset);
        setPreviews((previous) => ({ ...previous, [charset]: preview }));
        await waitForTimeout(0);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [runAction, serverId, messageId]);

  return previews;
}
