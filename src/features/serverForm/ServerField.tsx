import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../ui/FormTextField';
import type { TextFieldProps } from '../../ui/TextField';
import { GUTTER } from '../../ui/tokens';
import type { ServerFormValues } from './serverFormSchema';

interface ServerFieldProps extends TextFieldProps {
  name: keyof ServerFormValues;
  /** The field that the return key moves to. */
  nextName?: keyof ServerFormValues;
}

export function ServerField({ nextName, ...fieldProps }: ServerFieldProps) {
  const { setFocus } = useFormContext<ServerFormValues>();
  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) }
    : { returnKeyType: 'done' };
  return (
    <FormTextField<ServerFormValues>
      autoCapitalize="none"
      autoCorrect={false}
      {...returnKeyProps}
      {...fieldProps}
    />
  );
}

interface FieldGroupProps {
  /** The side that touches a list row, which has its own padding. */
  adjoiningEdge?: 'top' | 'bottom';
  children: ReactNode;
}

export function FieldGroup({ adjoiningEdge, children }: FieldGroupProps) {
  return <View style={[styles.group, adjoiningEdge && styles[adjoiningEdge]]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: GUTTER },
  top: { paddingTop: 0 },
  bottom: { paddingBottom: 4 },
});
