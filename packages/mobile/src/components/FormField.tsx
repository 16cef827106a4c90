// A Field bound to one text value of a react-hook-form form.

import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        rest.onChangeText?.(text);
      }}
    />
  );
}
