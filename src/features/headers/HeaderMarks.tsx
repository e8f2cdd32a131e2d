import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { View } from 'react-native';
import type { ArticleHeader } from '../../database/headers';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme';
import { radii } from '../../ui/tokens';

interface HeaderMarksProps extends Pick<ArticleHeader, 'isOwn' | 'isFavourite'> {
  /** From useIsUnavailable. */
  isUnavailable?: boolean;
}

/** The "You" chip and the icons that follow a sender's name. */
export function HeaderMarks({ isOwn, isFavourite, isUnavailable }: HeaderMarksProps) {
  return (
    <>
      {isOwn && <Chip label="You" />}
      {isFavourite && <Icon icon={StarIcon} size={14} color="star" weight="fill" />}
      {isUnavailable && <Icon icon={CloudSlashIcon} size={14} color="amber" />}
    </>
  );
}

/** Keeps its space when the header is read, so that dates stay aligned. */
export function UnreadDot({ isRead }: Pick<ArticleHeader, 'isRead'>) {
  const styles = useStyles();
  return <View style={[styles.dot, !isRead && styles.unreadDot]} />;
}

const useStyles = createStyles((colors) => ({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.accent },
}));
