import { memo } from 'react';
import type { GroupInfo } from '../../database/groupInfos';
import type { Subscription } from '../../database/subscriptions';
import { formatCompactNumber, joinDetails } from '../../ui/format';
import { SwitchRow } from '../../ui/SwitchRow';
import { useRunAction } from '../errors/useRunAction';
import { describeGroupStatus } from '../groups/describeGroupStatus';
import { addSubscription } from '../groups/groupActions';
import { useUnsubscribe } from '../groups/useUnsubscribe';

const NO_BREAK_SPACE = '\u00A0';

/** The water marks give an upper bound: cancelled and expired articles leave gaps. */
function describeArticleEstimate({ low, high }: GroupInfo): string {
  const articleCount = high - Math.max(low, 1) + 1;
  if (articleCount <= 0) return 'No posts';
  return articleCount === 1 ? '1 post' : `${formatCompactNumber(articleCount)} posts`;
}

interface GroupInfoRowProps {
  serverId: string;
  group: GroupInfo;
  subscription?: Subscription;
  filterText: string;
}

export const GroupInfoRow = memo(function GroupInfoRow(props: GroupInfoRowProps) {
  const { serverId, group, subscription, filterText } = props;
  const runAction = useRunAction();
  const requestUnsubscribe = useUnsubscribe();
  return (
    <SwitchRow
      title={group.name}
      titleWrapsAtDots
      subtitle={joinDetails(
        describeGroupStatus(group.status),
        group.description,
        describeArticleEstimate(group).replace(' ', NO_BREAK_SPACE),
      )}
      searchText={filterText}
      maxLineCount={3}
      isOn={subscription !== undefined}
      onChange={() =>
        subscription
          ? requestUnsubscribe(subscription)
          : runAction(addSubscription(serverId, group.rawName))
      }
    />
  );
});
