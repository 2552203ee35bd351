import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeZoneField } from '../../components/auth/TimeZoneField';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailScreen } from '../../components/common/DetailScreen';
import { FormFailure, FormField } from '../../components/common/FormField';
import { useBusinessForm } from '../../hooks/account/useBusinessForm';

export function BusinessProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useBusinessForm(({ name, timeZone, country }) => ({ name, timeZone, country }));
  return (
    <DetailScreen title={t('settings.profile.title')}>
      <Card className="gap-4 p-4">
        <FormField
          form={form}
          name="name"
          kind="name"
          icon="home-heart"
          label={t('auth.signUp.agencyName')}
          hint={t('auth.signUp.agencyHint')}
        />
        <TimeZoneField form={form} name="timeZone" />
        <FormField
          form={form}
          name="country"
          icon="earth"
          autoCapitalize="characters"
          maxLength={2}
          label={t('settings.profile.country')}
          hint={t('settings.profile.countryHint')}
        />
      </Card>
      <FormFailure form={form} />
      <Button label={t('common.save')} busy={form.submitting} onPress={form.submit} />
    </DetailScreen>
  );
}
