import { useLayoutState } from '@shopify/flash-list';
import { memo, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ArticleHeader } from '../../database/headers';
import { convertToFailure, type AppError, type Failure } from '../../primitives/AppError';
import { Card } from '../../ui/Card';
import { SkeletonLines } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/tokens';
import { useArticleContent } from '../article/useArticleContent';
import { getDirectionStyle } from '../articleBody/getDirectionStyle';
import { FailureAlert } from '../errors/FailureAlert';
import { getSenderLabel, getSubjectLabel } from '../headers/headerLabels';
import { isSubjectChanged } from '../threads/createThreadItems';
import { IndentGuides, MAX_INDENT_LEVEL } from '../threads/IndentGuides';
import { ArticleBodyView } from './ArticleBodyView';
import { ArticleByline } from './ArticleByline';

/** An article that leaves the viewport sooner was scrolled past, not seen. */
export const MIN_VIEW_TIME_MS = 600;
/** Four levels of indentation at 320 points, five at 390 and six at 430. */
const SCREEN_WIDTH_PER_INDENT_LEVEL = 70;
const MISSING_BODY_FAILURE: Failure = { code: 'noSuchArticle', detail: '' };

interface ConversationRowProps {
  header: ArticleHeader;
  parentHeader?: ArticleHeader;
  isNew: boolean;
  isViewable: boolean;
  /** Why the server refused this article. */
  articleError?: AppError;
  /** True when the batch stopped, so that no further body will arrive. */
  hasFetchFailed: boolean;
  /** Called when the body, or the reason for its absence, has been in view for a while. */
  onSeen(header: ArticleHeader): void;
  onOpenMenu(headerId: number): void;
  onRetry(): void;
}

function RowContent({
  header,
  isViewable,
  articleError,
  hasFetchFailed,
  onSeen,
  onRetry,
}: ConversationRowProps) {
  const { content: storedContent, error: readError } = useArticleContent(header, {
    skip: header.bodyState !== 'loaded',
  });
  // Layout state makes the list move the following rows in the frame in which this one grows.
  const [content, setContent] = useLayoutState(storedContent);
  useEffect(() => {
    if (storedContent) setContent(storedContent);
  }, [storedContent, setContent]);

  const refusal =
    header.bodyState === 'missing'
      ? MISSING_BODY_FAILURE
      : articleError && convertToFailure(articleError);
  const failure = readError ?? refusal;
  const isLoading = !content && !failure && (header.bodyState === 'loaded' || !hasFetchFailed);

  useEffect(() => {
    if (!isViewable || isLoading) return;
    const timer = setTimeout(() => onSeen(header), MIN_VIEW_TIME_MS);
    return () => clearTimeout(timer);
  }, [header, isViewable, isLoading, onSeen]);

  if (isLoading) return <SkeletonLines label="Loading message" lineCount={3} />;
  if (content) return <ArticleBodyView header={header} content={content} />;
  if (failure) return <FailureAlert failure={failure} onRetry={onRetry} />;
  return (
    <Text variant="secondary" color="muted">
      Not downloaded
    </Text>
  );
}

export const ConversationRow = memo(function ConversationRow(props: ConversationRowProps) {
  const { header, parentHeader, isNew, onOpenMenu } = props;
  const { width } = useWindowDimensions();
  const maxIndentLevel = Math.min(
    Math.floor(width / SCREEN_WIDTH_PER_INDENT_LEVEL),
    MAX_INDENT_LEVEL,
  );
  const article = (
    <>
      <ArticleByline header={header} isNew={isNew} onOpenMenu={onOpenMenu} />
      {parentHeader && (parentHeader.isFiltered || header.depth > maxIndentLevel) && (
        <Text variant="metadata" color="muted" numberOfLines={1}>
          {`In reply to ${parentHeader.isFiltered ? 'a muted message' : getSenderLabel(parentHeader)}`}
        </Text>
      )}
      {parentHeader && isSubjectChanged(header.subject, parentHeader.subject) && (
        <Text font="semibold" style={getDirectionStyle(header.subject)}>
          {getSubjectLabel(header)}
        </Text>
      )}
      {/* The key discards the state of the previous article when the list recycles the row. */}
      <RowContent key={header.id} {...props} />
    </>
  );
  if (header.depth === 0) {
    return (
      <View testID="article">
        <Card style={styles.rootArticle}>{article}</Card>
      </View>
    );
  }
  return (
    <View testID="article" style={styles.replyRow}>
      <IndentGuides depth={Math.min(header.depth, maxIndentLevel)} />
      <View style={styles.reply}>{article}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  rootArticle: {
    gap: 2,
    marginBottom: 4,
    paddingTop: 8,
    paddingBottom: 14,
    paddingHorizontal: GUTTER,
  },
  replyRow: { flexDirection: 'row' },
  reply: { flex: 1, gap: 4, paddingTop: 4, paddingBottom: 10, paddingLeft: 2 },
});
