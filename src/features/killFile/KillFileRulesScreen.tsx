import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { Button } from '../../ui/Button';
import { RowCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/format';
import { List } from '../../ui/List';
import { AVATAR_DIVIDER_INSET } from '../../ui/RowAvatar';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { PendingScreen } from '../errors/PendingScreen';
import { useGetKillFileQuery } from './killFileApi';
import { getScopeLabel } from './ruleLabels';
import { RuleRow } from './RuleRow';

function openRuleForm(ruleId?: number): void {
  router.push({ pathname: '/mute-rule-form', params: ruleId ? { ruleId } : {} });
}

export function KillFileRulesScreen() {
  const { data: killFile, error } = useGetKillFileQuery();
  if (!killFile) return <PendingScreen error={error} />;
  const { rules, scopes } = killFile;
  const hasRules = rules.length > 0;
  const addButton = <Button label="Add rule" icon={PlusIcon} onPress={openRuleForm} />;
  return (
    <Screen>
      <ScreenHeader title="Mute rules" subtitle={hasRules ? formatCount(rules.length, 'rule') : ''}>
        {hasRules && addButton}
      </ScreenHeader>
      <List
        data={rules}
        keyExtractor={({ id }) => String(id)}
        ListEmptyComponent={
          <EmptyState
            icon={SpeakerSlashIcon}
            title="Nothing is muted"
            message="Press and hold a thread to mute it or its sender, or add a rule here."
          >
            {addButton}
          </EmptyState>
        }
        renderItem={({ item: rule, index }) => (
          <RowCardItem index={index} rowCount={rules.length} dividerInset={AVATAR_DIVIDER_INSET}>
            <RuleRow
              rule={rule}
              scopeLabel={getScopeLabel(scopes, rule.subscriptionId)}
              onPress={() => openRuleForm(rule.id)}
            />
          </RowCardItem>
        )}
      />
    </Screen>
  );
}
