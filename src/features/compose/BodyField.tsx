import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { removeSignature } from '../articleBody/signature';
import { ComposeInput } from './ComposeInput';
import type { ComposeValues } from './composeSchema';

/** The input grows with its text, so that the enclosing scroll view can follow the caret. */
export function BodyField({ autoFocus }: { autoFocus: boolean }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<ComposeValues, 'body'>({ name: 'body' });
  // The caret starts below the quotation and above the signature; then the platform controls it.
  const [caretIndex, setCaretIndex] = useState<number | null>(() => removeSignature(value).length);
  return (
    <>
      {error && (
        <Text variant="metadata" color="red" aria-live="polite" style={styles.error}>
          {error.message}
        </Text>
      )}
      <ComposeInput
        ref={ref}
        aria-label="Message"
        accessibilityHint={error?.message}
        placeholder="Write your message"
        variant="body"
        multiline
        scrollEnabled={false}
        autoFocus={autoFocus}
        value={value}
        selection={caretIndex === null ? undefined : { start: caretIndex, end: caretIndex }}
        onSelectionChange={() => setCaretIndex(null)}
        onChangeText={(text) => {
          setCaretIndex(null);
          onChange(text);
        }}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: 4 },
  input: { flexGrow: 1, minHeight: 160, paddingHorizontal: 4, textAlignVertical: 'top' },
});
