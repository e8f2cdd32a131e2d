import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { StyleSheet, View } from 'react-native';
import type { KillFileRule } from '../../database/killFileRules';
import { joinDetails } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { RowAvatar } from '../../ui/RowAvatar';
import { showToast } from '../../ui/Toast';
import { useRunAction } from '../errors/useRunAction';
import { deleteRule, saveRule } from './killFileActions';
import { RULE_KINDS } from './ruleLabels';

interface RuleRowProps {
  rule: KillFileRule;
  scopeLabel: string;
  onPress(): void;
}

export function RuleRow({ rule, scopeLabel, onPress }: RuleRowProps) {
  const runAction = useRunAction();
  const { name, icon, tone } = RULE_KINDS[rule.kind];

  async function deleteRuleWithUndo() {
    const deletedRule = await runAction(deleteRule(rule));
    if (!deletedRule) return;
    showToast({
      title: 'Rule deleted',
      action: { label: 'Undo', onPress: () => runAction(saveRule(deletedRule, deletedRule.id)) },
    });
  }

  return (
    <View style={styles.row}>
      <ListRow
        title={rule.label}
        subtitle={joinDetails(name, scopeLabel)}
        maxLineCount={2}
        leading={<RowAvatar icon={icon} tone={tone} />}
        trailing={<View style={styles.buttonSpace} />}
        onPress={onPress}
      />
      <View style={styles.deleteButton}>
        <IconButton
          label={`Delete rule ${rule.label}`}
          icon={TrashIcon}
          variant="plain"
          color="muted"
          onPress={deleteRuleWithUndo}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  deleteButton: { position: 'absolute', right: 6 },
  buttonSpace: { width: 20 },
});
