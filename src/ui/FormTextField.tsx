import { useController, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** A TextField bound to the string field `name` of the enclosing FormProvider. */
export function FormTextField<Values extends FieldValues>({
  name,
  ...textFieldProps
}: TextFieldProps & { name: Path<Values> }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Values>({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
