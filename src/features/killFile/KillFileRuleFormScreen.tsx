import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { KillFileRule, KillFileScope } from '../../database/killFileRules';
import { Button } from '../../ui/Button';
import { FormScrollView } from '../../ui/FormScrollView';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useFormExit } from '../../ui/useFormExit';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { PendingScreen } from '../errors/PendingScreen';
import { useRunAction } from '../errors/useRunAction';
import { saveRule } from './killFileActions';
import { useGetKillFileQuery } from './killFileApi';
import { getRuleFormValues, ruleFormSchema } from './ruleFormSchema';
import { RulePatternSection } from './RulePatternSection';
import { RulePreview } from './RulePreview';
import { RuleScopeRow } from './RuleScopeRow';

function RuleForm({ savedRule, scopes }: { savedRule?: KillFileRule; scopes: KillFileScope[] }) {
  const runAction = useRunAction();
  const form = useForm({
    defaultValues: getRuleFormValues(savedRule),
    resolver: zodResolver(ruleFormSchema),
  });
  const [isSaved, setIsSaved] = useState(false);
  const [submitForm, isSaving] = useSingleFlight(
    form.handleSubmit(async (criteria) => {
      const rule = await runAction(saveRule(criteria, savedRule?.id));
      setIsSaved(rule !== undefined);
    }),
  );
  useFormExit({ isDirty: form.formState.isDirty, isSaved });

  return (
    <Screen>
      <ScreenHeader variant="form" title={savedRule ? 'Edit mute rule' : 'New mute rule'}>
        <Button label="Save" isBusy={isSaving} isDisabled={isSaved} onPress={submitForm} />
      </ScreenHeader>
      <FormScrollView>
        <FormProvider {...form}>
          <RulePatternSection />
          <RuleScopeRow scopes={scopes} />
          <RulePreview />
        </FormProvider>
      </FormScrollView>
    </Screen>
  );
}

export function KillFileRuleFormScreen() {
  const { ruleId } = useLocalSearchParams<{ ruleId?: string }>();
  const { data: killFile, error } = useGetKillFileQuery();
  if (!killFile) return <PendingScreen error={error} />;
  const savedRule = killFile.rules.find(({ id }) => id === Number(ruleId));
  return <RuleForm savedRule={savedRule} scopes={killFile.scopes} />;
}
