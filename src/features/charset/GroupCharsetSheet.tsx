import { getEffectiveCharset, type Subscription } from '../../database/subscriptions';
import { useRunAction } from '../errors/useRunAction';
import { selectGroupCharset } from './charsetActions';
import { CharsetSheet } from './CharsetSheet';

export function describeGroupScope({ name }: Subscription): string {
  return `For messages in ${name} that do not name their own`;
}

/** Sets the group's `charsetOverride`, with no article to preview. */
export function GroupCharsetSheet({
  subscription,
  onClose,
}: {
  subscription: Subscription;
  onClose(): void;
}) {
  const runAction = useRunAction();
  return (
    <CharsetSheet
      subtitle={describeGroupScope(subscription)}
      selectedCharset={getEffectiveCharset(subscription)}
      onSelect={(charset) =>
        runAction(selectGroupCharset(subscription, charset), 'Changing character set…')
      }
      onClose={onClose}
    />
  );
}
