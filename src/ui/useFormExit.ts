import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useShowDialog } from './Dialog';
import { navigateBack } from './navigateBack';

/** Closes a form's screen once it is saved, and confirms leaving it with unsaved changes. */
export function useFormExit({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }): void {
  const navigation = useNavigation();
  const showDialog = useShowDialog();

  usePreventRemove(isDirty && !isSaved, async ({ data }) => {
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
}
