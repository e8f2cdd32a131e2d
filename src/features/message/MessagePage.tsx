import { DotsThreeVerticalIcon } from 'phosphor-react-native/src/icons/DotsThreeVertical';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { formatNumber } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { CARD_GAP } from '../../ui/tokens';
import { useArticleContent } from '../article/useArticleContent';
import { ArticleCharsetSheet } from '../charset/ArticleCharsetSheet';
import { GroupCharsetSheet } from '../charset/GroupCharsetSheet';
import { useUnknownCharsetNotice } from '../charset/useUnknownCharsetNotice';
import { ErrorBoundary } from '../errors/ErrorBoundary';
import { useGetSubscriptionQuery } from '../groups/groupsApi';
import { SwipeHint } from '../hints/SwipeHint';
import { HeaderCard } from './HeaderCard';
import { useGetParentQuery } from './messageApi';
import { MessageBody } from './MessageBody';
import { MessageMenu } from './MessageMenu';
import { MessageNotices } from './MessageNotices';
import { PageTransition } from './PageTransition';
import type { Direction, ReadingPosition } from './readingOrder';
import type { MessageNavigation } from './useMessageNavigation';
import { DEFAULT_VIEW_OPTIONS, type ViewOptions } from './viewOptions';

const MAX_AWAITED_BYTE_COUNT = 64 * 1024;

function describeThreadPosition({ header, threadHeaders }: ReadingPosition): string {
  const headers = threadHeaders.filter(({ id, isFiltered }) => !isFiltered || id === header.id);
  const index = headers.findIndex(({ id }) => id === header.id);
  return `${formatNumber(Math.max(0, index) + 1)} of ${formatNumber(headers.length)} in thread`;
}

function RenderFailure({ onViewSource }: { onViewSource(): void }) {
  return (
    <ScrollView>
      <EmptyState
        icon={WarningIcon}
        tone="red"
        title="This message cannot be shown"
        message="You can read its source or go on to the next one."
      >
        <Button label="View source" variant="secondary" onPress={onViewSource} />
      </EmptyState>
    </ScrollView>
  );
}

interface MessagePageProps {
  position: ReadingPosition;
  navigation: MessageNavigation;
  /** The move that led to this message, or null for the first one. */
  direction: Direction | null;
}

/** Everything above the bottom bar. It is mounted anew for each message. */
export function MessagePage({ position, navigation, direction }: MessagePageProps) {
  const { header } = position;
  const { content, error: contentError } = useArticleContent(header);
  const parent = useGetParentQuery(header.id);
  const { data: subscription } = useGetSubscriptionQuery(header.subscriptionId);
  const [options, setOptions] = useState(DEFAULT_VIEW_OPTIONS);
  const [sheet, setSheet] = useState<'menu' | 'charset' | null>(null);
  useUnknownCharsetNotice(content?.unknownCharset);

  // Waiting for two short reads avoids a skeleton that would show for a single frame.
  const isReading = parent.isLoading || (content === undefined && !contentError);
  const isWaiting = isReading && header.byteCount <= MAX_AWAITED_BYTE_COUNT;

  const changeOptions = (changes: Partial<ViewOptions>) => setOptions({ ...options, ...changes });
  const openCharsetSheet = () => setSheet('charset');
  const closeSheet = () => setSheet(null);

  const heading = (
    <View style={styles.heading}>
      <HeaderCard header={header} navigation={navigation} />
      {navigation.next.hasMessage && <SwipeHint hintId="headerCard" />}
      {content && (
        <MessageNotices
          content={content}
          options={options}
          onChangeOptions={changeOptions}
          onChooseCharset={openCharsetSheet}
        />
      )}
    </View>
  );

  function renderFallback(retryRendering: () => void) {
    function viewSource() {
      changeOptions({ layout: 'source' });
      retryRendering();
    }
    return <RenderFailure onViewSource={viewSource} />;
  }

  function renderCharsetSheet() {
    if (!subscription) return null;
    if (!content) return <GroupCharsetSheet subscription={subscription} onClose={closeSheet} />;
    return (
      <ArticleCharsetSheet
        articleKey={header}
        content={content}
        subscription={subscription}
        onClose={closeSheet}
      />
    );
  }

  return (
    <>
      <ScreenHeader title={header.groupName} subtitle={describeThreadPosition(position)}>
        <IconButton label="Character set" icon={TranslateIcon} onPress={openCharsetSheet} />
        <IconButton
          label="Message options"
          icon={DotsThreeVerticalIcon}
          onPress={() => setSheet('menu')}
        />
      </ScreenHeader>
      <View style={styles.viewport}>
        {!isWaiting && (
          <PageTransition direction={direction}>
            <ErrorBoundary renderFallback={renderFallback}>
              <MessageBody header={header} options={options} heading={heading} />
            </ErrorBoundary>
          </PageTransition>
        )}
      </View>
      {sheet === 'charset' && renderCharsetSheet()}
      {sheet === 'menu' && (
        <MessageMenu
          header={header}
          options={options}
          onChangeOptions={changeOptions}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  heading: { gap: CARD_GAP },
});
