import { router } from 'expo-router';
import type { Sql } from '../../database/Database';
import { showToast } from '../../ui/Toast';
import { useRunAction } from '../errors/useRunAction';
import { getMessageHref } from '../shell/routes';
import {
  findAdjacentMessageId,
  findAdjacentThreadStartId,
  findNextUnreadId,
  findUnreadBeyondOrder,
  getAvailableMoves,
  type Direction,
  type ReadingPosition,
} from './readingOrder';

export function useMessageNavigation(
  position: ReadingPosition,
  showHeader: (headerId: number) => void,
) {
  const runAction = useRunAction();

  function readDatabase<Result>(read: (sql: Sql) => Promise<Result>) {
    return runAction((_dispatch, _getState, { database }) => read(database));
  }

  async function showAdjacentMessage(direction: Direction) {
    const headerId = await readDatabase((sql) => findAdjacentMessageId(sql, position, direction));
    if (headerId !== undefined) return showHeader(headerId);
    showToast({
      kind: 'info',
      title: `This is the ${direction === 'next' ? 'last' : 'first'} message`,
    });
  }

  async function showAdjacentThread(direction: Direction) {
    const headerId = await readDatabase((sql) =>
      findAdjacentThreadStartId(sql, position, direction),
    );
    if (headerId !== undefined) return showHeader(headerId);
    showToast({
      kind: 'info',
      title: `This is the ${direction === 'next' ? 'last' : 'first'} thread`,
    });
  }

  async function showNextUnread() {
    const headerId = await readDatabase((sql) => findNextUnreadId(sql, position));
    if (headerId !== undefined) return showHeader(headerId);
    const header = await readDatabase((sql) => findUnreadBeyondOrder(sql, position.header));
    if (!header) return showToast({ title: 'No more unread messages' });
    if (header.subscriptionId !== position.header.subscriptionId) {
      showToast({ kind: 'info', title: `Now reading ${header.groupName}` });
    }
    router.replace(getMessageHref(header.id, { filter: 'unread' }));
  }

  return {
    previous: getAvailableMoves(position, 'previous'),
    next: getAvailableMoves(position, 'next'),
    showAdjacentMessage,
    showAdjacentThread,
    showNextUnread,
  };
}

export type MessageNavigation = ReturnType<typeof useMessageNavigation>;
