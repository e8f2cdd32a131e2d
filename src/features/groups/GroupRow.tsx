import { router } from 'expo-router';
import { DotsThreeVerticalIcon } from 'phosphor-react-native/src/icons/DotsThreeVertical';
import { HashIcon } from 'phosphor-react-native/src/icons/Hash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Subscription } from '../../database/subscriptions';
import { hashToTone } from '../../ui/Avatar';
import { CountBadge } from '../../ui/CountBadge';
import { joinDetails } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { ListRowContent } from '../../ui/ListRow';
import { RowAvatar } from '../../ui/RowAvatar';
import { Touchable } from '../../ui/Touchable';
import { describeFailure } from '../errors/describeFailure';
import { getThreadListHref } from '../shell/routes';
import { describeGroupStatus } from './describeGroupStatus';

interface GroupRowProps {
  subscription: Subscription;
  hasAvatar: boolean;
  onOpenMenu(subscription: Subscription): void;
}

export const GroupRow = memo(function GroupRow(props: GroupRowProps) {
  const { subscription, hasAvatar, onOpenMenu } = props;
  const { id, name, description, status, unreadCount, errorCode } = subscription;
  const errorTitle = errorCode && describeFailure({ code: errorCode, detail: '' }).title;
  return (
    <View>
      <Touchable
        aria-label={joinDetails(name, `${unreadCount} unread`, errorTitle)}
        feedback="highlight"
        onPress={() => router.push(getThreadListHref(id))}
        style={styles.row}
      >
        <ListRowContent
          title={name}
          titleWrapsAtDots
          titleFont={unreadCount > 0 ? 'bold' : 'medium'}
          subtitle={errorTitle ?? joinDetails(describeGroupStatus(status), description)}
          subtitleColor={errorTitle ? 'amber' : 'muted'}
          maxLineCount={3}
          leading={
            hasAvatar && (
              <RowAvatar
                icon={errorTitle ? WarningIcon : HashIcon}
                tone={errorTitle ? 'amber' : hashToTone(name)}
              />
            )
          }
          trailing={<CountBadge count={unreadCount} />}
        />
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          label={`Options for ${name}`}
          icon={DotsThreeVerticalIcon}
          variant="plain"
          color="muted"
          onPress={() => onOpenMenu(subscription)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: 26 },
  menuButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
});
