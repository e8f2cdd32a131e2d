import { useState, type ComponentProps, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { ComposeInput } from './ComposeInput';
import type { ComposeValues } from './composeSchema';
import { HeaderRow } from './HeaderRow';

type TextFieldName = 'posterName' | 'posterEmail' | 'subject' | 'replyTo';

interface TextRowProps extends ComponentProps<typeof ComposeInput> {
  name: TextFieldName;
  /** The field that the return key moves to. */
  nextName: TextFieldName | 'body';
  label: string;
  hasWideLabel?: boolean;
  trailing?: ReactNode;
}

/** A single-line field of the header card. */
export function TextRow(props: TextRowProps) {
  const { name, nextName, label, hasWideLabel, trailing, font = 'regular', ...inputProps } = props;
  const styles = useStyles();
  const { control, setFocus } = useFormContext<ComposeValues>();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <HeaderRow
      label={label}
      hasWideLabel={hasWideLabel}
      errorMessage={error?.message}
      trailing={trailing}
    >
      <ComposeInput
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message}
        font={font}
        value={value}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={onChange}
        onSubmitEditing={() => setFocus(nextName)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {/* Only iOS ends the long text of an unfocused input with an ellipsis. */}
      {!isFocused && value !== '' && (
        <View aria-hidden style={styles.overlay}>
          <Text font={font} maxScale={CONTROL_MAX_SCALE} numberOfLines={1}>
            {value}
          </Text>
        </View>
      )}
    </HeaderRow>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: colors.surface,
  },
}));
