import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { ArticleHeader } from '../../database/headers';
import { getSenderLabel, getSubjectLabel } from '../headers/headerLabels';

/** A screen reader's focus stays on the bottom bar, so each message after the first is announced. */
export function useAnnounceMove(header: ArticleHeader): void {
  const announcedIdRef = useRef(header.id);
  useEffect(() => {
    if (announcedIdRef.current === header.id) return;
    announcedIdRef.current = header.id;
    AccessibilityInfo.announceForAccessibility(
      `${getSenderLabel(header)}. ${getSubjectLabel(header)}`,
    );
  }, [header]);
}
