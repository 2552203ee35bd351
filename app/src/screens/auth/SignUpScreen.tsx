import { signUpSchema } from '@home-care-crm/core/accounts/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { SignedOutFrame } from '../../components/auth/SignedOutFrame';
import { StepCircles } from '../../components/auth/StepCircles';
import { deviceTimeZone, TimeZoneField } from '../../components/auth/TimeZoneField';
import { Button } from '../../components/common/Button';
import { FormFailure, FormField } from '../../components/common/FormField';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useEntry } from '../../hooks/useSession';
import { goBack } from '../../navigation/navigate';
import { problemOf } from '../../utils/problems';

const personSchema = signUpSchema.pick(['displayName', 'email', 'password']);
const agencySchema = signUpSchema.pick(['businessName', 'timeZone']);

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState(1);
  const signUp = useEntry('/auth/signup');
  const person = useCheckedForm({
    schema: personSchema,
    defaults: { displayName: '', email: '', password: '' },
    onSubmit: () => setStep(2),
  });
  const agency = useCheckedForm({
    schema: agencySchema,
    defaults: { businessName: '', timeZone: deviceTimeZone() },
    onSubmit: values =>
      signUp.mutateAsync({ ...person.getValues(), ...values }).catch((error: unknown) => {
        const message = problemOf(error).fields.email;
        if (!message) throw error;
        person.setError('email', { message });
        setStep(1);
      }),
  });
  const emblem = <StepCircles step={step} steps={2} />;

  if (step === 1) {
    return (
      <SignedOutFrame
        key="you"
        emblem={emblem}
        title={t('auth.signUp.you')}
        hint={t('auth.signUp.youHint')}
      >
        <FormField
          form={person}
          name="displayName"
          kind="name"
          icon="account-outline"
          autoComplete="name"
          label={t('auth.yourName')}
        />
        <FormField
          form={person}
          name="email"
          kind="email"
          icon="email-outline"
          autoComplete="email"
          label={t('auth.email')}
        />
        <NewPasswordField form={person} name="password" label={t('auth.password')} />
        <Button label={t('auth.continue')} className="mt-2" onPress={person.submit} />
        <Button variant="link" label={t('auth.backToSignIn')} onPress={goBack} />
      </SignedOutFrame>
    );
  }
  return (
    <SignedOutFrame
      key="agency"
      emblem={emblem}
      title={t('auth.signUp.agency')}
      hint={t('auth.signUp.agencyHint')}
    >
      <FormField
        autoFocus
        form={agency}
        name="businessName"
        kind="name"
        icon="home-heart"
        label={t('auth.signUp.agencyName')}
      />
      <TimeZoneField form={agency} name="timeZone" />
      <FormFailure form={agency} />
      <Button
        label={t('auth.signUp.create')}
        className="mt-2"
        busy={agency.submitting}
        onPress={agency.submit}
      />
      <Button variant="link" label={t('common.back')} onPress={() => setStep(1)} />
    </SignedOutFrame>
  );
}
