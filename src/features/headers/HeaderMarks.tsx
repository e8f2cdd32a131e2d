import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { View } from 'react-native';
import type { ArticleHeader } from '../../database/headers';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { useIsOffline } from '../shell/useIsOffline';

/** The "You" chip and the star that follow a sender's name. */
export function HeaderMarks({ isOwn, isFavourite }: Pick<ArticleHeader, 'isOwn' | 'isFavourite'>) {
  return (
    <>
      {isOwn && <Chip label="You" />}
      {isFavourite && <Icon icon={StarIcon} size={14} color="star" weight="fill" />}
    </>
  );
}

/** Keeps its space when the header is read, so that dates stay aligned. */
export function UnreadDot({ isRead }: Pick<ArticleHeader, 'isRead'>) {
  const styles = useStyles();
  return <View style={[styles.dot, !isRead && styles.unreadDot]} />;
}

/** Shown while offline on a row whose body is not stored. */
export function NotDownloadedNote({ bodyState }: Pick<ArticleHeader, 'bodyState'>) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  if (!isOffline || bodyState === 'loaded') return null;
  return (
    <View style={styles.note}>
      <Icon icon={CloudSlashIcon} size={13} color="muted" />
      <Text variant="badge" font="medium" color="muted" maxScale={CONTROL_MAX_SCALE}>
        Not downloaded
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.accent },
  note: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
