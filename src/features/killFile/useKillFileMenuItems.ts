import type { ArticleHeader } from '../../database/headers';
import type { MenuItem } from '../../ui/SheetMenu';
import { showToast } from '../../ui/Toast';
import { useRunAction } from '../errors/useRunAction';
import { getSenderLabel } from '../headers/headerLabels';
import { addHeaderRule, deleteRule } from './killFileActions';
import { getRuleText, type HeaderRuleKind } from './ruleCriteria';
import { RULE_KINDS } from './ruleLabels';

/** Returns a Mute item for each of `kinds` that `header` has a value for. Each offers Undo. */
export function useKillFileMenuItems(header: ArticleHeader, kinds: HeaderRuleKind[]): MenuItem[] {
  const runAction = useRunAction();

  async function addRule(kind: HeaderRuleKind) {
    const rule = await runAction(addHeaderRule(header, kind), 'Muting…');
    if (!rule) return;
    showToast({
      title: `${kind === 'sender' ? getSenderLabel(header) : RULE_KINDS[kind].name} muted`,
      message: `Hidden in ${rule.subscriptionId === null ? 'all groups' : header.groupName}`,
      action: { label: 'Undo', onPress: () => runAction(deleteRule(rule)) },
    });
  }

  return kinds
    .filter((kind) => kind === 'thread' || getRuleText(header, kind) !== '')
    .map((kind) => ({
      label: `Mute ${kind}`,
      icon: RULE_KINDS[kind].icon,
      onPress: () => addRule(kind),
    }));
}
