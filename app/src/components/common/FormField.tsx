import type { ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import type { CheckedForm } from '../../hooks/useCheckedForm';
import { Notice } from './Notice';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  form: CheckedForm<Values>;
  name: Path<Values>;
}

/** A text field bound to a form. Enter submits, unless it has several lines. */
export function FormField<Values extends FieldValues>({
  form,
  name,
  ...textField
}: FormFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={textField.multiline ? undefined : form.submit}
      {...textField}
    />
  );
}

/** Why the form was refused, when no one field is at fault. */
export function FormFailure({ form }: { form: { failure?: string } }): ReactElement | null {
  return form.failure ? <Notice tone="danger" text={form.failure} /> : null;
}
