import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CheckedForm } from '../../hooks/useCheckedForm';
import { FormField } from '../common/FormField';

interface NewPasswordFieldProps<Values extends FieldValues> {
  form: CheckedForm<Values>;
  name: Path<Values>;
  label: string;
}

export function NewPasswordField<Values extends FieldValues>(
  field: NewPasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      {...field}
      kind="password"
      icon="lock-outline"
      autoComplete="new-password"
      hint={t('auth.passwordHint')}
    />
  );
}
