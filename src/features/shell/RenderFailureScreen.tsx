import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { ScrollView } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

/** Replaces the app after a component throws and no nearer ErrorBoundary catches the error. */
export function RenderFailureScreen({ onRetry }: { onRetry(): void }) {
  return (
    <Screen>
      <ScreenHeader variant="tab" title="Bobbin" />
      <ScrollView>
        <EmptyState
          icon={WarningIcon}
          tone="red"
          title="This screen stopped working"
          message="Your servers, messages and saved drafts are safe. Restart Bobbin to carry on."
        >
          <Button label="Restart" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
