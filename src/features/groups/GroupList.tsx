import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { HashIcon } from 'phosphor-react-native/src/icons/Hash';
import { useState } from 'react';
import { getEffectiveCharset, type Subscription } from '../../database/subscriptions';
import { Button } from '../../ui/Button';
import { RowCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { selectGroupCharset } from '../charset/charsetActions';
import { CharsetSheet } from '../charset/CharsetSheet';
import { useRunAction } from '../errors/useRunAction';
import { openGroupBrowser } from '../shell/routes';
import { GroupMenu } from './GroupMenu';
import { GroupRow } from './GroupRow';

const DIVIDER_INSET = 62;

interface GroupListProps {
  serverId: string;
  subscriptions: Subscription[];
  onRefresh(): Promise<void>;
}

export function GroupList({ serverId, subscriptions, onRefresh }: GroupListProps) {
  const runAction = useRunAction();
  const [sheet, setSheet] = useState<{ kind: 'menu' | 'charset'; subscription: Subscription }>();
  const closeSheet = () => setSheet(undefined);
  return (
    <>
      <List
        testID="group-list"
        data={subscriptions}
        keyExtractor={({ id }) => String(id)}
        onRefresh={onRefresh}
        renderItem={({ item: subscription, index }) => (
          <RowCardItem index={index} rowCount={subscriptions.length} dividerInset={DIVIDER_INSET}>
            <GroupRow
              subscription={subscription}
              onOpenMenu={() => setSheet({ kind: 'menu', subscription })}
            />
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
        <CharsetSheet
          subtitle={`For messages in ${sheet.subscription.name} that do not name their own`}
          selectedCharset={getEffectiveCharset(sheet.subscription)}
          onSelect={(charset) => runAction(selectGroupCharset(sheet.subscription, charset))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
