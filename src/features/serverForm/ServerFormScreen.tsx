import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import type { Server } from '../../database/servers';
import { Button } from '../../ui/Button';
import { FormScrollView } from '../../ui/FormScrollView';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useFormExit } from '../../ui/useFormExit';
import { PendingScreen } from '../errors/PendingScreen';
import { useGetServerQuery } from '../servers/serversApi';
import { ConnectionSection } from './ConnectionSection';
import { LoginSection } from './LoginSection';
import { PostingSection } from './PostingSection';
import { ReadingSection } from './ReadingSection';
import { TestResult } from './TestResult';
import { useServerForm } from './useServerForm';

function ServerForm({ savedServer }: { savedServer?: Server }) {
  const { form, testState, isSaved, testServer, saveServer } = useServerForm(savedServer);
  useFormExit({ isDirty: form.formState.isDirty, isSaved });

  return (
    <Screen>
      <ScreenHeader variant="form" title={savedServer ? 'Edit server' : 'Add server'}>
        <Button
          label="Test"
          variant="secondary"
          isDisabled={testState.status === 'testing'}
          onPress={testServer}
        />
        <Button label="Save" isDisabled={isSaved} onPress={saveServer} />
      </ScreenHeader>
      <TestResult testState={testState} />
      <FormScrollView>
        <FormProvider {...form}>
          <ConnectionSection />
          <LoginSection hasStoredPassword={savedServer?.requiresLogin ?? false} />
          <PostingSection />
          <ReadingSection />
        </FormProvider>
      </FormScrollView>
    </Screen>
  );
}

export function ServerFormScreen() {
  const { serverId } = useLocalSearchParams<{ serverId?: string }>();
  const { data: savedServer, error } = useGetServerQuery(serverId ?? skipToken);
  if (serverId && !savedServer) return <PendingScreen error={error} />;
  return <ServerForm savedServer={savedServer} />;
}
