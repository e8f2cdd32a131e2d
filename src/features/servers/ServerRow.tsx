import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { StyleSheet, View } from 'react-native';
import type { Server } from '../../database/servers';
import { useAppSelector } from '../../store/hooks';
import { CountBadge } from '../../ui/CountBadge';
import { joinDetails } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Chevron } from '../../ui/ListRow';
import { RevealRow } from '../../ui/RevealRow';
import { RowButton } from '../../ui/RowButton';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { describeFailure } from '../errors/describeFailure';
import { useRunAction } from '../errors/useRunAction';
import { dismissHint } from '../hints/hintActions';
import { openGroups, openServerForm } from '../shell/routes';
import { ServerAvatar } from './ServerAvatar';
import { useDeleteServer } from './useDeleteServer';

export function ServerRow({ server }: { server: Server }) {
  const runAction = useRunAction();
  const confirmServerDeletion = useDeleteServer();
  const failure = useAppSelector((state) => state.refresh.failuresByServerId[server.id]);
  const { isLargeText } = useTheme();
  const verificationNote = !server.isVerified && 'Not verified';
  const failureTitle = failure && describeFailure(failure).title;
  const actions = [
    { label: 'Edit', icon: PencilSimpleIcon, onPress: () => openServerForm(server.id) },
    {
      label: 'Delete',
      icon: TrashIcon,
      isDestructive: true,
      onPress: () => confirmServerDeletion(server),
    },
  ];
  return (
    // The key closes the row when the list recycles it for another server.
    <RevealRow
      key={server.id}
      actions={actions}
      onReveal={() => runAction(dismissHint('serverRow'))}
    >
      <RowButton
        label={joinDetails(server.name, server.host, `${server.unreadCount} unread`, failureTitle)}
        actions={actions}
        onPress={() => openGroups(server.id)}
        style={styles.row}
      >
        <ServerAvatar server={server} />
        <View style={styles.texts}>
          <Text variant="barTitle" font="semibold" numberOfLines={2} style={styles.name}>
            {server.name}
          </Text>
          <View style={styles.hostLine}>
            {server.useTls && <Icon icon={LockSimpleIcon} size={12} color="muted" weight="fill" />}
            <Text variant="secondary" color="muted" numberOfLines={1} style={styles.texts}>
              {joinDetails(server.host, !isLargeText && verificationNote)}
            </Text>
          </View>
          {isLargeText && verificationNote && (
            <Text variant="secondary" color="muted">
              {verificationNote}
            </Text>
          )}
          {failure && (
            <Text variant="metadata" color={failure.code === 'offline' ? 'amber' : 'red'}>
              {failureTitle}
            </Text>
          )}
        </View>
        <CountBadge count={server.unreadCount} />
        <Chevron />
      </RowButton>
    </RevealRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: 14,
  },
  texts: { flex: 1 },
  // A right-to-left name stays beside its avatar.
  name: { alignSelf: 'flex-start' },
  hostLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
