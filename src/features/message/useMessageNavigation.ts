import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { showToast } from '../../ui/Toast';
import { useRunAction } from '../errors/useRunAction';
import { getMessageHref } from '../shell/routes';
import type { Parent } from './findParent';
import { loadParent } from './messageActions';
import {
  findAdjacentMessageId,
  findAdjacentThreadStartId,
  findNextUnreadId,
  findUnreadBeyondOrder,
  getAvailableMoves,
  type Direction,
  type ReadingPosition,
} from './readingOrder';

const ADJACENT_ID_FINDERS = { message: findAdjacentMessageId, thread: findAdjacentThreadStartId };

/** `direction` is the side from which the message slides in. */
export type ShowHeader = (headerId: number, direction: Direction) => void;

export function useMessageNavigation(position: ReadingPosition, showHeader: ShowHeader) {
  const runAction = useRunAction();
  const shownHeaderIdRef = useRef(position.header.id);
  useEffect(() => {
    shownHeaderIdRef.current = position.header.id;
  });

  function showAdjacentUnit(unit: keyof typeof ADJACENT_ID_FINDERS, direction: Direction) {
    return runAction(async (_dispatch, _getState, { database }) => {
      const headerId = await ADJACENT_ID_FINDERS[unit](database, position, direction);
      if (headerId !== undefined) return showHeader(headerId, direction);
      const ordinal = direction === 'next' ? 'last' : 'first';
      showToast({ kind: 'info', title: `This is the ${ordinal} ${unit}` });
    });
  }

  function showNextUnread() {
    return runAction(async (_dispatch, _getState, { database }) => {
      const headerId = await findNextUnreadId(database, position);
      if (headerId !== undefined) return showHeader(headerId, 'next');
      const header = await findUnreadBeyondOrder(database, position.header);
      if (!header) return showToast({ title: 'No more unread messages' });
      if (header.subscriptionId !== position.header.subscriptionId) {
        showToast({ kind: 'info', title: `Now reading ${header.groupName}` });
      }
      router.replace(getMessageHref(header.id, { filter: 'unread' }));
    });
  }

  async function showParent(parent: Parent) {
    const headerId = await runAction(loadParent(position.header, parent));
    // The reader may have moved on while the parent was being fetched.
    const isStillShown = shownHeaderIdRef.current === position.header.id;
    if (headerId !== undefined && isStillShown) showHeader(headerId, 'previous');
  }

  return {
    previous: getAvailableMoves(position, 'previous'),
    next: getAvailableMoves(position, 'next'),
    showAdjacentMessage: (direction: Direction) => showAdjacentUnit('message', direction),
    showAdjacentThread: (direction: Direction) => showAdjacentUnit('thread', direction),
    showNextUnread,
    showParent,
  };
}

export type MessageNavigation = ReturnType<typeof useMessageNavigation>;
