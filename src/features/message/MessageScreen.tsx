import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ArticleHeader } from '../../database/headers';
import { formatNumber } from '../../ui/format';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SkeletonLines } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/tokens';
import { FailureState } from '../errors/FailureState';
import { PendingScreen } from '../errors/PendingScreen';
import { useGetHeaderQuery, useListThreadHeadersQuery } from '../headers/headersApi';
import { listViewSchema } from '../threads/listView';
import { HeaderCard } from './HeaderCard';
import { useGetArticleTextQuery, useGetReadingOrderQuery } from './messageApi';
import { MessageBar } from './MessageBar';
import type { ReadingPosition } from './readingOrder';
import { useMessageNavigation } from './useMessageNavigation';
import { useOpenArticle } from './useOpenArticle';

function MessageBody({ header }: { header: ArticleHeader }) {
  const { serverId, subscriptionId, messageId } = header;
  const { failure, retryOpening } = useOpenArticle(header.id);
  const { currentData: text, error = failure } = useGetArticleTextQuery({
    serverId,
    subscriptionId,
    messageId,
  });
  if (error) return <FailureState failure={error} serverId={serverId} onRetry={retryOpening} />;
  if (typeof text !== 'string') return <SkeletonLines label="Loading message" lineCount={8} />;
  return (
    <Text variant="body" selectable>
      {text}
    </Text>
  );
}

function describeThreadPosition({ header, threadHeaders }: ReadingPosition): string {
  const headers = threadHeaders.filter(({ id, isFiltered }) => !isFiltered || id === header.id);
  const index = Math.max(
    0,
    headers.findIndex(({ id }) => id === header.id),
  );
  return `${formatNumber(index + 1)} of ${formatNumber(headers.length)} in thread`;
}

function Message({
  position,
  showHeader,
}: {
  position: ReadingPosition;
  showHeader(headerId: number): void;
}) {
  const { header } = position;
  const navigation = useMessageNavigation(position, showHeader);
  return (
    <Screen>
      <ScreenHeader title={header.groupName} subtitle={describeThreadPosition(position)} />
      <ScrollView key={header.id} contentContainerStyle={styles.content}>
        <HeaderCard header={header} onSwipe={navigation.showAdjacentMessage} />
        <MessageBody header={header} />
      </ScrollView>
      <MessageBar header={header} navigation={navigation} />
    </Screen>
  );
}

export function MessageScreen() {
  const params = useLocalSearchParams<{ headerId: string }>();
  const initialHeaderId = Number(params.headerId);
  const [headerId, setHeaderId] = useState(initialHeaderId);
  // The order is read before Message mounts and marks the first article read.
  const order = useGetReadingOrderQuery({
    headerId: initialHeaderId,
    view: listViewSchema.parse(params),
  });
  const header = useGetHeaderQuery(headerId);
  const thread = useListThreadHeadersQuery(header.data?.rootId ?? skipToken);
  const error = order.error ?? header.error ?? thread.error;
  if (error || !order.data || !header.data || !thread.data) return <PendingScreen error={error} />;
  return (
    <Message
      position={{ order: order.data, header: header.data, threadHeaders: thread.data }}
      showHeader={setHeaderId}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: GUTTER, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
