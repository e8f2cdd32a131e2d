import { PencilSimpleSlashIcon } from 'phosphor-react-native/src/icons/PencilSimpleSlash';
import { StyleSheet, View } from 'react-native';
import type { Server } from '../../database/servers';
import type { Subscription } from '../../database/subscriptions';
import { InlineAlert } from '../../ui/InlineAlert';
import { CARD_GAP } from '../../ui/tokens';
import { FailureAlert } from '../errors/FailureAlert';

type GroupNoticesProps = Pick<Server, 'isPostingAllowed'> & Pick<Subscription, 'errorCode'>;

/** The persistent conditions of a group. They scroll with the list, unlike a refresh failure. */
export function GroupNotices({ isPostingAllowed, errorCode }: GroupNoticesProps) {
  if (isPostingAllowed && !errorCode) return null;
  return (
    <View style={styles.notices}>
      {errorCode && <FailureAlert failure={{ code: errorCode, detail: '' }} />}
      {!isPostingAllowed && (
        <InlineAlert
          isCompact
          tone="muted"
          icon={PencilSimpleSlashIcon}
          title="Server does not allow posting"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: CARD_GAP, marginBottom: CARD_GAP },
});
