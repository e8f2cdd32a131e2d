import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ArticleHeader } from '../../database/headers';
import { SkeletonLines } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/tokens';
import { useArticleContent } from '../article/useArticleContent';
import { useOpenLink } from '../article/useOpenLink';
import { FailureState } from '../errors/FailureState';
import { HtmlArticle } from '../html/HtmlArticle';
import { BodyList } from './BodyList';
import { useOpenArticle } from './useOpenArticle';
import { useShownText } from './useShownText';
import type { ViewOptions } from './viewOptions';

const OFFLINE_MESSAGE = 'This message is not downloaded. It opens when you are back online.';

interface MessageBodyProps {
  header: ArticleHeader;
  options: ViewOptions;
  /** The header card and the notices, which go above the body in every state. */
  heading: ReactElement;
}

export function MessageBody({ header, options, heading }: MessageBodyProps) {
  const { serverId } = header;
  const { layout, isRot13 } = options;
  const openLink = useOpenLink(serverId);
  const { failure, retryOpening } = useOpenArticle(header.id);
  const { content } = useArticleContent(header);
  const { text, error = failure } = useShownText(header, options);

  if (content?.html && layout === 'formatted' && !isRot13) {
    return (
      <>
        <ScrollView alwaysBounceVertical={false} scrollsToTop={false} style={styles.fixedHeading}>
          {heading}
        </ScrollView>
        <HtmlArticle html={content.html} attachments={content.attachments} onLinkPress={openLink} />
      </>
    );
  }

  function renderPlaceholder() {
    if (error) {
      const message = error.code === 'offline' ? OFFLINE_MESSAGE : undefined;
      return (
        <FailureState
          isCompact
          failure={error}
          message={message}
          serverId={serverId}
          onRetry={retryOpening}
        />
      );
    }
    if (text === null) return <SkeletonLines label="Loading message" lineCount={8} />;
    return (
      <Text variant="body" color="muted">
        This message has no text.
      </Text>
    );
  }

  return (
    <BodyList
      // A new layout starts at the top.
      key={layout}
      heading={heading}
      text={text ?? ''}
      mode={layout === 'formatted' ? 'message' : 'original'}
      attachments={content && layout !== 'source' ? content.attachments : []}
      placeholder={renderPlaceholder()}
      onLinkPress={openLink}
    />
  );
}

const styles = StyleSheet.create({
  // A web view scrolls by itself, so the heading stays above it and must leave it room.
  fixedHeading: { flexGrow: 0, flexShrink: 0, maxHeight: '45%', paddingHorizontal: GUTTER },
});
