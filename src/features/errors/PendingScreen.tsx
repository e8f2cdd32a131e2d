import { ScrollView } from 'react-native';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import type { QueryError } from './describeFailure';
import { FailureState } from './FailureState';

/** Stands for a screen whose record is still being read, or could not be read. */
export function PendingScreen({ error }: { error?: QueryError }) {
  if (!error) return <Screen />;
  return (
    <Screen>
      <ScreenHeader />
      <ScrollView>
        <FailureState failure={error} />
      </ScrollView>
    </Screen>
  );
}
