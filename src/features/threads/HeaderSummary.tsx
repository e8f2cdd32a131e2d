import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchField } from '../../database/headerLists';
import type { ArticleHeader } from '../../database/headers';
import { formatListDate } from '../../ui/format';
import { HighlightedText } from '../../ui/HighlightedText';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { GUTTER } from '../../ui/tokens';
import { getSenderLabel, getSubjectLabel } from '../headers/headerLabels';
import { HeaderMarks } from '../headers/HeaderMarks';
import { SenderAvatar } from '../headers/SenderAvatar';
import { getSubjectExcerpt, SUBJECT_LINE_COUNT } from './getSubjectExcerpt';

const AVATAR_SIZE = 22;
const SENDER_LINE_GAP = 6;

interface HeaderSummaryProps {
  header: ArticleHeader;
  isUnread: boolean;
  isFavourite: boolean;
  isUnavailable: boolean;
  isWatched?: boolean;
  /** For a list that spans several groups. */
  showsGroupName?: boolean;
  searchField?: SearchField;
  searchText?: string;
  /** Follows the subject. */
  badge: ReactNode;
  /** Follows the sender and the date when they share a line. */
  children?: ReactNode;
}

/** The subject, sender and date of a top-level row. */
export function HeaderSummary(props: HeaderSummaryProps) {
  const { header, isUnread, isFavourite, searchField, searchText = '', badge, children } = props;
  const { isLargeText, isNarrow } = useTheme();
  // An own header also has the "You" chip on its sender line.
  const isDateBelow = isLargeText || (isNarrow && header.isOwn);
  const date = formatListDate(header.date);
  const subjectSearchText = searchField === 'subject' ? searchText : '';
  return (
    <View style={styles.summary}>
      {props.showsGroupName && (
        <Text variant="badge" font="semibold" color="violet" numberOfLines={1}>
          {header.groupName}
        </Text>
      )}
      <View style={styles.subjectLine}>
        <HighlightedText
          text={getSubjectExcerpt(getSubjectLabel(header), subjectSearchText, isLargeText)}
          searchText={subjectSearchText}
          font={isUnread ? 'bold' : 'medium'}
          color={isUnread ? 'text' : 'muted'}
          numberOfLines={SUBJECT_LINE_COUNT}
          style={styles.subject}
        />
        <View style={styles.badge}>
          {props.isWatched && <Icon icon={EyeIcon} size={16} color="violet" weight="fill" />}
          {badge}
        </View>
      </View>
      <View style={styles.senderLine}>
        <SenderAvatar sender={header} size={AVATAR_SIZE} />
        <HighlightedText
          text={getSenderLabel(header)}
          searchText={searchField === 'sender' ? searchText : ''}
          variant="metadata"
          color="muted"
          numberOfLines={1}
          style={styles.senderName}
        />
        {!isDateBelow && (
          <Text
            variant="metadata"
            color="muted"
            numberOfLines={1}
            style={styles.inlineDate}
          >{`· ${date}`}</Text>
        )}
        <HeaderMarks
          isOwn={header.isOwn}
          isFavourite={isFavourite}
          isUnavailable={props.isUnavailable}
        />
        {header.isFiltered && (
          <Icon icon={SpeakerSlashIcon} size={14} color="muted" weight="fill" />
        )}
        {!isDateBelow && children}
      </View>
      {isDateBelow && (
        <Text variant="metadata" color="muted" numberOfLines={1} style={styles.stackedDate}>
          {date}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, paddingTop: 12, paddingBottom: 10, paddingLeft: GUTTER, paddingRight: 14 },
  subjectLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  subject: { flex: 1, minWidth: 0 },
  badge: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
  senderLine: { flexDirection: 'row', alignItems: 'center', gap: SENDER_LINE_GAP, minHeight: 24 },
  senderName: { flexShrink: 1, textAlign: 'left' },
  inlineDate: { flexShrink: 0, marginLeft: -2 },
  stackedDate: { marginLeft: AVATAR_SIZE + SENDER_LINE_GAP, marginBottom: 3 },
});
