import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

type Props<Values extends FieldValues, Output> = Omit<TextFieldProps, 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the schema refuses the value. An error of type `refused` shows its own message. */
  invalidMessage: string;
};

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...props
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const message = error?.type === 'refused' ? error.message : invalidMessage;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && message}
      {...props}
    />
  );
}
