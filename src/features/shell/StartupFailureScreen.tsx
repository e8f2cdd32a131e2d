import { DatabaseIcon } from 'phosphor-react-native/src/icons/Database';
import type { Failure } from '../../primitives/AppError';
import { Button } from '../../ui/Button';
import { describeFailure } from '../errors/describeFailure';
import { AppFailureScreen } from './AppFailureScreen';

const UNREADABLE_DATABASE = {
  title: 'Bobbin cannot open its data',
  message: 'Nothing has been deleted. Restart your phone, check its free space, then try again.',
};

export function StartupFailureScreen({ failure, onRetry }: { failure: Failure; onRetry(): void }) {
  const { title, message } =
    failure.code === 'unknown' ? UNREADABLE_DATABASE : describeFailure(failure);
  return (
    <AppFailureScreen icon={DatabaseIcon} title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
    </AppFailureScreen>
  );
}
