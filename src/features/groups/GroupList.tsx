import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { HashIcon } from 'phosphor-react-native/src/icons/Hash';
import { useCallback, useState } from 'react';
import type { Subscription } from '../../database/subscriptions';
import { Button } from '../../ui/Button';
import { RowCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { AVATAR_DIVIDER_INSET } from '../../ui/RowAvatar';
import { useTheme } from '../../ui/theme';
import { GroupCharsetSheet } from '../charset/GroupCharsetSheet';
import { openGroupBrowser } from '../shell/routes';
import { GroupMenu } from './GroupMenu';
import { GroupRow } from './GroupRow';

interface GroupListProps {
  serverId: string;
  subscriptions: Subscription[];
  onRefresh(): Promise<void>;
}

export function GroupList({ serverId, subscriptions, onRefresh }: GroupListProps) {
  const { isNarrow, isLargeText } = useTheme();
  const hasAvatars = !isNarrow && !isLargeText;
  const [sheet, setSheet] = useState<{ kind: 'menu' | 'charset'; subscription: Subscription }>();
  const openMenu = useCallback(
    (subscription: Subscription) => setSheet({ kind: 'menu', subscription }),
    [],
  );
  const closeSheet = () => setSheet(undefined);
  return (
    <>
      <List
        testID="group-list"
        data={subscriptions}
        keyExtractor={({ id }) => String(id)}
        onRefresh={onRefresh}
        renderItem={({ item: subscription, index }) => (
          <RowCardItem
            index={index}
            rowCount={subscriptions.length}
            dividerInset={hasAvatars ? AVATAR_DIVIDER_INSET : undefined}
          >
            <GroupRow subscription={subscription} hasAvatar={hasAvatars} onOpenMenu={openMenu} />
          </RowCardItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={HashIcon}
            title="Not subscribed to any group"
            message="Look through this server’s groups and switch on the ones you want to read."
          >
            <Button
              label="Browse"
              icon={CompassIcon}
              size="large"
              onPress={() => openGroupBrowser(serverId)}
            />
          </EmptyState>
        }
      />
      {sheet?.kind === 'menu' && (
        <GroupMenu
          subscription={sheet.subscription}
          onChooseCharset={() => setSheet({ ...sheet, kind: 'charset' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'charset' && (
        <GroupCharsetSheet subscription={sheet.subscription} onClose={closeSheet} />
      )}
    </>
  );
}
