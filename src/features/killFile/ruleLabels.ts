import { ArrowsSplitIcon } from 'phosphor-react-native/src/icons/ArrowsSplit';
import { ChatSlashIcon } from 'phosphor-react-native/src/icons/ChatSlash';
import { TextTSlashIcon } from 'phosphor-react-native/src/icons/TextTSlash';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import type { KillFileScope } from '../../database/killFileRules';

export const RULE_KINDS = {
  sender: { name: 'Sender', icon: UserMinusIcon, tone: 'red' },
  subject: { name: 'Subject', icon: TextTSlashIcon, tone: 'amber' },
  thread: { name: 'Thread', icon: ChatSlashIcon, tone: 'violet' },
  crosspost: { name: 'Crossposts', icon: ArrowsSplitIcon, tone: 'blue' },
} as const;

export const ALL_GROUPS_LABEL = 'All groups';

export function getScopeLabel(scopes: KillFileScope[], subscriptionId: number | null): string {
  const scope = scopes.find((candidate) => candidate.subscriptionId === subscriptionId);
  return scope?.groupName ?? ALL_GROUPS_LABEL;
}
