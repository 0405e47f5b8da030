import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField } from '../TextField';

interface IFormFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** True, or the message to show beside the field. */
  validate: (typed: string) => true | string;
}

/** A `TextField` that belongs to a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  validate,
  ...input
}: IFormFieldProps<Values>): ReactElement {
  const {
    field: { ref, onChange },
    fieldState,
    formState,
  } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      ref={ref}
      defaultValue={formState.defaultValues?.[name]}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...input}
    />
  );
}
