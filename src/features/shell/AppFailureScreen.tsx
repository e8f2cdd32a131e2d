import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

/** A failure that replaces the whole app. It needs neither the store nor a navigator. */
export function AppFailureScreen(props: ComponentProps<typeof EmptyState>) {
  return (
    <Screen>
      <ScreenHeader variant="tab" title="Bobbin" />
      <ScrollView>
        <EmptyState tone="red" {...props} />
      </ScrollView>
    </Screen>
  );
}
