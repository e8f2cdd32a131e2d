import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { KillFileScope } from '../../database/killFileRules';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RadioRow } from '../../ui/RadioRow';
import { Sheet } from '../../ui/Sheet';
import type { RuleFormValues } from './ruleFormSchema';
import { ALL_GROUPS_LABEL, getScopeLabel } from './ruleLabels';

export function RuleScopeRow({ scopes }: { scopes: KillFileScope[] }) {
  const { field } = useController<RuleFormValues, 'subscriptionId'>({ name: 'subscriptionId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectScope(subscriptionId: number | null) {
    field.onChange(subscriptionId);
    setIsSheetOpen(false);
  }

  return (
    <Card>
      <ListRow
        title="Applies to"
        subtitle={getScopeLabel(scopes, field.value)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Applies to" onClose={() => setIsSheetOpen(false)}>
          <RadioRow
            title={ALL_GROUPS_LABEL}
            isSelected={field.value === null}
            onPress={() => selectScope(null)}
          />
          {scopes.map(({ subscriptionId, groupName, serverName }) => (
            <RadioRow
              key={subscriptionId}
              title={groupName}
              subtitle={serverName}
              isSelected={field.value === subscriptionId}
              onPress={() => selectScope(subscriptionId)}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
