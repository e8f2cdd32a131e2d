import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { Sql } from '../../database/Database';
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

/** `direction` is the side from which the message slides in. */
export type ShowHeader = (headerId: number, direction: Direction) => void;

export function useMessageNavigation(position: ReadingPosition, showHeader: ShowHeader) {
  const runAction = useRunAction();
  const shownHeaderIdRef = useRef(position.header.id);
  useEffect(() => {
    shownHeaderIdRef.current = position.header.id;
  });

  function readDatabase<Result>(read: (sql: Sql) => Promise<Result>) {
    return runAction((_dispatch, _getState, { database }) => read(database));
  }

  async function showAdjacentMessage(direction: Direction) {
    const headerId = await readDatabase((sql) => findAdjacentMessageId(sql, position, direction));
    if (headerId !== undefined) return showHeader(headerId, direction);
    showToast({
      kind: 'info',
      title: `This is the ${direction === 'next' ? 'last' : 'first'} message`,
    });
  }

  async function showAdjacentThread(direction: Direction) {
    const headerId = await readDatabase((sql) =>
      findAdjacentThreadStartId(sql, position, direction),
    );
    if (headerId !== undefined) return showHeader(headerId, direction);
    showToast({
      kind: 'info',
      title: `This is the ${direction === 'next' ? 'last' : 'first'} thread`,
    });
  }

  async function showNextUnread() {
    const headerId = await readDatabase((sql) => findNextUnreadId(sql, position));
    if (headerId !== undefined) return showHeader(headerId, 'next');
    const header = await readDatabase((sql) => findUnreadBeyondOrder(sql, position.header));
    if (!header) return showToast({ title: 'No more unread messages' });
    if (header.subscriptionId !== position.header.subscriptionId) {
      showToast({ kind: 'info', title: `Now reading ${header.groupName}` });
    }
    router.replace(getMessageHref(header.id, { filter: 'unread' }));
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
    showAdjacentMessage,
    showAdjacentThread,
    showNextUnread,
    showParent,
  };
}

export type MessageNavigation = ReturnType<typeof useMessageNavigation>;
