import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { Server } from '../../database/servers';
import { Button } from '../../ui/Button';
import { useShowDialog } from '../../ui/Dialog';
import { Screen, useContentPadding } from '../../ui/Screen';
import { navigateBack, ScreenHeader } from '../../ui/ScreenHeader';
import { PendingScreen } from '../errors/PendingScreen';
import { useGetServerQuery } from '../servers/serversApi';
import { ConnectionSection } from './ConnectionSection';
import { LoginSection } from './LoginSection';
import { PostingSection } from './PostingSection';
import { ReadingSection } from './ReadingSection';
import { TestResult } from './TestResult';
import { useServerForm } from './useServerForm';

// Keeps the focused field's hint or error above the keyboard too.
const KEYBOARD_MARGIN = 64;

function ServerForm({ savedServer }: { savedServer?: Server }) {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const contentPadding = useContentPadding();
  const { form, testState, isSaved, testServer, saveServer } = useServerForm(savedServer);

  usePreventRemove(form.formState.isDirty && !isSaved, async ({ data }) => {
    const choice = await showDialog({
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      choices: [{ label: 'Discard', variant: 'danger' }],
    });
    if (choice) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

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
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentPadding, styles.sections]}
      >
        <FormProvider {...form}>
          <ConnectionSection />
          <LoginSection hasStoredPassword={savedServer?.requiresLogin ?? false} />
          <PostingSection />
          <ReadingSection />
        </FormProvider>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

export function ServerFormScreen() {
  const { serverId } = useLocalSearchParams<{ serverId?: string }>();
  const { data: savedServer, error } = useGetServerQuery(serverId ?? skipToken);
  if (serverId && !savedServer) return <PendingScreen error={error} />;
  return <ServerForm savedServer={savedServer} />;
}

const styles = StyleSheet.create({
  sections: { gap: 16 },
});
