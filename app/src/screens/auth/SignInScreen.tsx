import { signInSchema } from '@home-care-crm/core/accounts/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ServerForm } from '../../components/auth/ServerForm';
import { SignedOutFrame } from '../../components/auth/SignedOutFrame';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FormFailure, FormField } from '../../components/common/FormField';
import { Notice } from '../../components/common/Notice';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useEntry } from '../../hooks/useSession';
import { openScreen } from '../../navigation/navigate';
import { asksForServerAddress, serverAddress } from '../../services/api/serverAddress';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [choosingServer, setChoosingServer] = useState(serverAddress() === '');
  const expired = useDeviceState(state => state.session.lastSignOut === 'expired');
  const form = useCheckedForm({
    schema: signInSchema,
    defaults: { email: '', password: '' },
    onSubmit: useEntry('/auth/login').mutateAsync,
  });

  if (choosingServer) return <ServerForm onConnected={() => setChoosingServer(false)} />;
  return (
    <SignedOutFrame title={t('auth.welcome')} hint={t('auth.tagline')}>
      {expired && <Notice text={t('auth.expired')} />}
      <FormField
        form={form}
        name="email"
        kind="email"
        icon="email-outline"
        autoComplete="username"
        label={t('auth.email')}
      />
      <View>
        <FormField
          form={form}
          name="password"
          kind="password"
          icon="lock-outline"
          autoComplete="current-password"
          label={t('auth.password')}
        />
        <Button
          variant="link"
          label={t('auth.forgot')}
          className="-mb-3 self-end"
          onPress={() => openScreen('Reset')}
        />
      </View>
      <FormFailure form={form} />
      <View className="gap-3">
        <Button label={t('auth.signIn')} busy={form.submitting} onPress={form.submit} />
        <Button
          variant="outline"
          label={t('auth.newAgency')}
          onPress={() => openScreen('SignUp')}
        />
        <View className="flex-row flex-wrap items-center justify-center gap-x-1">
          <AppText variant="small" color="secondary">
            {t('auth.invited')}
          </AppText>
          <Button variant="link" label={t('auth.join.title')} onPress={() => openScreen('Join')} />
        </View>
        {asksForServerAddress && (
          <Button
            variant="link"
            label={t('auth.server.change', { address: serverAddress() })}
            onPress={() => setChoosingServer(true)}
          />
        )}
      </View>
    </SignedOutFrame>
  );
}
