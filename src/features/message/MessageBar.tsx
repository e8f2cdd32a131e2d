import { ArrowBendUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowBendUpLeft';
import { CaretDoubleLeftIcon } from 'phosphor-react-native/src/icons/CaretDoubleLeft';
import { CaretDoubleRightIcon } from 'phosphor-react-native/src/icons/CaretDoubleRight';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { SkipForwardIcon } from 'phosphor-react-native/src/icons/SkipForward';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ArticleHeader } from '../../database/headers';
import { playLightHaptic } from '../../ui/haptics';
import { Icon } from '../../ui/Icon';
import type { IconButtonProps } from '../../ui/IconButton';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { createStyles, useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useRunAction } from '../errors/useRunAction';
import { toggleFavourite } from '../headers/headerActions';
import { useMarkRead } from '../headers/useMarkRead';
import { useGetServerQuery } from '../servers/serversApi';
import { openCompose } from '../shell/routes';
import type { MessageNavigation } from './useMessageNavigation';

function BarButton({
  label,
  icon,
  variant,
  color,
  weight = 'regular',
  isDisabled,
  onPress,
}: IconButtonProps) {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={variant === 'primary' && [styles.disc, isNarrow && styles.narrowDisc]}>
        <Icon icon={icon} size={isNarrow ? 20 : 22} color={color} weight={weight} />
      </View>
    </Touchable>
  );
}

export function MessageBar({
  header,
  navigation,
}: {
  header: ArticleHeader;
  navigation: MessageNavigation;
}) {
  const { previous, next, showAdjacentMessage, showAdjacentThread, showNextUnread } = navigation;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const runAction = useRunAction();
  const markRead = useMarkRead();
  const { data: server } = useGetServerQuery(header.serverId);
  const isPostingForbidden = server?.isPostingAllowed === false;

  function changeFavourite() {
    playLightHaptic();
    void runAction(toggleFavourite(header));
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 10) }]}>
      {isPostingForbidden && (
        <Text variant="metadata" color="muted" maxScale={CONTROL_MAX_SCALE} style={styles.notice}>
          Server does not allow posting
        </Text>
      )}
      <View role="toolbar" style={styles.buttons}>
        <BarButton
          label="Previous thread"
          icon={CaretDoubleLeftIcon}
          isDisabled={!previous.hasThread}
          onPress={() => showAdjacentThread('previous')}
        />
        <BarButton
          label="Previous message"
          icon={CaretLeftIcon}
          isDisabled={!previous.hasMessage}
          onPress={() => showAdjacentMessage('previous')}
        />
        <BarButton
          label="Next message"
          icon={CaretRightIcon}
          isDisabled={!next.hasMessage}
          onPress={() => showAdjacentMessage('next')}
        />
        <BarButton
          label="Next thread"
          icon={CaretDoubleRightIcon}
          isDisabled={!next.hasThread}
          onPress={() => showAdjacentThread('next')}
        />
        <BarButton
          label="Mark thread read"
          icon={ChecksIcon}
          onPress={() => markRead({ kind: 'thread', id: header.rootId })}
        />
        <BarButton
          label={header.isFavourite ? 'Remove favourite' : 'Add favourite'}
          icon={StarIcon}
          color={header.isFavourite ? 'star' : 'text'}
          weight={header.isFavourite ? 'fill' : 'regular'}
          onPress={changeFavourite}
        />
        <BarButton
          label="Reply"
          icon={ArrowBendUpLeftIcon}
          isDisabled={isPostingForbidden}
          onPress={() => openCompose({ parentHeaderId: header.id })}
        />
        <BarButton
          label="Next unread"
          icon={SkipForwardIcon}
          variant="primary"
          color="onAccent"
          weight="fill"
          onPress={showNextUnread}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    marginHorizontal: -1,
    paddingTop: 10,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  notice: { marginBottom: 4, textAlign: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'center' },
  button: {
    flex: 1,
    maxWidth: 47,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { padding: 11, borderRadius: radii.pill, backgroundColor: colors.accent },
  // The buttons fill a narrow screen, and a full-size disc would touch its edge.
  narrowDisc: { marginRight: 6, padding: 7 },
}));
