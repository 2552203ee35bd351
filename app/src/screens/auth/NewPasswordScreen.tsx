import { passwordResetSchema } from '@home-care-crm/core/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { OneTimeLinkFrame } from '../../components/auth/OneTimeLinkFrame';
import { Button } from '../../components/common/Button';
import { FormFailure } from '../../components/common/FormField';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useEntry } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

const schema = passwordResetSchema.omit(['token']);

function ResetForm({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const reset = useEntry('/auth/reset');
  const form = useCheckedForm({
    schema,
    defaults: { password: '' },
    onSubmit: values => reset.mutateAsync({ ...values, token }),
  });
  return (
    <>
      <NewPasswordField form={form} name="password" label={t('auth.newPassword')} />
      <FormFailure form={form} />
      <Button label={t('auth.reset.submit')} busy={form.submitting} onPress={form.submit} />
    </>
  );
}

export function NewPasswordScreen({ route, navigation }: ScreenProps<'Reset'>): ReactElement {
  return (
    <OneTimeLinkFrame
      purpose="reset"
      token={route.params?.token}
      onToken={token => navigation.setParams({ token })}
    >
      {token => <ResetForm token={token} />}
    </OneTimeLinkFrame>
  );
}
