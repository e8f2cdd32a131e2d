import { DatabaseIcon } from 'phosphor-react-native/src/icons/Database';
import { ScrollView } from 'react-native';
import type { Failure } from '../../primitives/AppError';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { describeFailure } from '../errors/describeFailure';

const UNREADABLE_DATABASE = {
  title: 'Bobbin cannot open its data',
  message: 'Nothing has been deleted. Restart your phone, check its free space, then try again.',
};

export function StartupFailureScreen({ failure, onRetry }: { failure: Failure; onRetry(): void }) {
  const { title, message } =
    failure.code === 'unknown' ? UNREADABLE_DATABASE : describeFailure(failure);
  return (
    <Screen>
      <ScreenHeader variant="tab" title="Bobbin" />
      <ScrollView>
        <EmptyState icon={DatabaseIcon} tone="red" title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
