import { useFormContext } from 'react-hook-form';
import { FormTextField } from '../../ui/FormTextField';
import type { TextFieldProps } from '../../ui/TextField';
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
