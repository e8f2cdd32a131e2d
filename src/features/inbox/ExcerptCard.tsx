import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArticleHeader } from '../../database/headers';
import { Card } from '../../ui/Card';
import { formatListDate } from '../../ui/format';
import { HighlightedText } from '../../ui/HighlightedText';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { CARD_GAP, GUTTER } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getDirectionStyle } from '../articleBody/getDirectionStyle';
import { getSenderLabel, getSubjectLabel } from '../headers/headerLabels';
import { UnreadDot } from '../headers/HeaderMarks';
import { SenderAvatar } from '../headers/SenderAvatar';
import { getSubjectExcerpt, SUBJECT_LINE_COUNT } from '../threads/getSubjectExcerpt';

interface ExcerptCardProps {
  article: Pick<
    ArticleHeader,
    'fromName' | 'fromAddress' | 'groupName' | 'subject' | 'date' | 'isRead'
  >;
  excerpt: string;
  searchText?: string;
  /** The accessible name. */
  label: string;
  /** Follows the sender's name. */
  marks?: ReactNode;
  /** Follows the excerpt. */
  note?: ReactNode;
  onPress(): void;
}

/** The card of a list that spans groups: sender, group, date, subject and two lines of text. */
export function ExcerptCard(props: ExcerptCardProps) {
  const { article, excerpt, searchText = '', label, marks, note, onPress } = props;
  const { isLargeText } = useTheme();
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={label}
        accessibilityHint={excerpt}
        feedback="highlight"
        style={styles.content}
        onPress={onPress}
      >
        <View style={styles.topLine}>
          <SenderAvatar sender={article} size={36} />
          <View style={styles.origin}>
            <View style={styles.senderLine}>
              <HighlightedText
                text={getSenderLabel(article)}
                searchText={searchText}
                font="semibold"
                numberOfLines={1}
                style={styles.senderName}
              />
              {marks}
            </View>
            <Text variant="metadata" color="muted" numberOfLines={1}>
              {article.groupName}
            </Text>
          </View>
          <Text variant="metadata" color="muted" maxScale={CONTROL_MAX_SCALE}>
            {formatListDate(article.date)}
          </Text>
          {!article.isRead && <UnreadDot isRead={false} />}
        </View>
        <HighlightedText
          text={getSubjectExcerpt(getSubjectLabel(article), searchText, isLargeText)}
          searchText={searchText}
          font={article.isRead ? 'medium' : 'bold'}
          color={article.isRead ? 'muted' : 'text'}
          numberOfLines={SUBJECT_LINE_COUNT}
          style={getDirectionStyle(article.subject)}
        />
        {excerpt !== '' && (
          <HighlightedText
            text={excerpt}
            searchText={searchText}
            variant="secondary"
            color="muted"
            numberOfLines={2}
            style={getDirectionStyle(excerpt)}
          />
        )}
        {note}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP },
  content: { gap: 3, paddingHorizontal: GUTTER, paddingVertical: 13 },
  topLine: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 3 },
  origin: { flex: 1 },
  senderLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  senderName: { flexShrink: 1 },
});
