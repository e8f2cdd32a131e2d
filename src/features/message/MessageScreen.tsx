import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Screen } from '../../ui/Screen';
import { PendingScreen } from '../errors/PendingScreen';
import { useGetHeaderQuery, useListThreadHeadersQuery } from '../headers/headersApi';
import { listViewSchema } from '../threads/listView';
import { useGetReadingOrderQuery } from './messageApi';
import { MessageBar } from './MessageBar';
import { MessagePage } from './MessagePage';
import type { Direction, ReadingPosition } from './readingOrder';
import { useAnnounceMove } from './useAnnounceMove';
import { useMessageNavigation, type ShowHeader } from './useMessageNavigation';
import { usePrefetchNext } from './usePrefetchNext';

interface MessageProps {
  position: ReadingPosition;
  direction: Direction | null;
  showHeader: ShowHeader;
}

function Message({ position, direction, showHeader }: MessageProps) {
  const { header } = position;
  const navigation = useMessageNavigation(position, showHeader);
  usePrefetchNext(position);
  useAnnounceMove(header);
  return (
    <Screen>
      <MessagePage
        key={header.id}
        position={position}
        navigation={navigation}
        direction={direction}
      />
      <MessageBar header={header} navigation={navigation} />
    </Screen>
  );
}

export function MessageScreen() {
  const params = useLocalSearchParams<{ headerId: string }>();
  const initialHeaderId = Number(params.headerId);
  const [lastMove, setLastMove] = useState<{ headerId: number; direction: Direction }>();
  // The order is read before Message mounts and marks the first article read.
  const order = useGetReadingOrderQuery({
    headerId: initialHeaderId,
    view: listViewSchema.parse(params),
  });
  const header = useGetHeaderQuery(lastMove?.headerId ?? initialHeaderId);
  const thread = useListThreadHeadersQuery(header.data?.rootId ?? skipToken);
  const error = order.error ?? header.error ?? thread.error;
  if (error || !order.data || !header.data || !thread.data) return <PendingScreen error={error} />;
  return (
    <Message
      position={{ order: order.data, header: header.data, threadHeaders: thread.data }}
      direction={lastMove?.direction ?? null}
      showHeader={(headerId, direction) => setLastMove({ headerId, direction })}
    />
  );
}
