import { acceptInviteSchema } from '@home-care-crm/core/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { OneTimeLinkFrame } from '../../components/auth/OneTimeLinkFrame';
import { Button } from '../../components/common/Button';
import { FormFailure, FormField } from '../../components/common/FormField';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useEntry } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

const schema = acceptInviteSchema.omit(['token']);

function JoinForm({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const accept = useEntry('/invites/accept');
  const form = useCheckedForm({
    schema,
    defaults: { displayName: '', password: '' },
    onSubmit: values => accept.mutateAsync({ ...values, token }),
  });
  return (
    <>
      <FormField
        form={form}
        name="displayName"
        kind="name"
        icon="account-outline"
        autoComplete="name"
        label={t('auth.yourName')}
      />
      <NewPasswordField form={form} name="password" label={t('auth.password')} />
      <FormFailure form={form} />
      <Button label={t('auth.join.submit')} busy={form.submitting} onPress={form.submit} />
    </>
  );
}

export function JoinScreen({ route, navigation }: ScreenProps<'Join'>): ReactElement {
  return (
    <OneTimeLinkFrame
      purpose="join"
      token={route.params?.token}
      onToken={token => navigation.setParams({ token })}
    >
      {token => <JoinForm token={token} />}
    </OneTimeLinkFrame>
  );
}
