import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { Button } from '../../ui/Button';
import { AppFailureScreen } from './AppFailureScreen';

/** Replaces the app after a component throws and no nearer ErrorBoundary catches the error. */
export function RenderFailureScreen({ onRetry }: { onRetry(): void }) {
  return (
    <AppFailureScreen
      icon={WarningIcon}
      title="This screen stopped working"
      message="Your servers, messages and saved drafts are safe. Restart Bobbin to carry on."
    >
      <Button label="Restart" onPress={onRetry} />
    </AppFailureScreen>
  );
}
