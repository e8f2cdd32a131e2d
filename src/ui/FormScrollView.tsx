import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useContentPadding } from './Screen';

// Keeps the focused field's hint or error above the keyboard too.
const KEYBOARD_MARGIN = 64;

/** Stacks the sections of a form and scrolls the focused field clear of the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }) {
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_MARGIN}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentPadding, styles.sections]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 16 },
});
