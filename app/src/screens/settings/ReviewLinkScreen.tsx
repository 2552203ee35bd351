import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailScreen } from '../../components/common/DetailScreen';
import { FormFailure, FormField } from '../../components/common/FormField';
import { useBusinessForm } from '../../hooks/account/useBusinessForm';
import { useAccount } from '../../hooks/useAccount';

export function ReviewLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const saved = useAccount().business.reviewLink;
  const form = useBusinessForm(({ reviewLink }) => ({ reviewLink: reviewLink ?? '' }));
  return (
    <DetailScreen title={t('settings.reviewLink.title')}>
      <Card className="gap-4 p-4">
        <AppText color="secondary">{t('settings.reviewLink.why')}</AppText>
        <FormField
          form={form}
          name="reviewLink"
          kind="url"
          icon="link-variant"
          label={t('settings.reviewLink.title')}
          hint={t('settings.reviewLink.hint')}
        />
      </Card>
      <FormFailure form={form} />
      <Button label={t('common.save')} busy={form.submitting} onPress={form.submit} />
      {saved && !form.formState.isDirty ? (
        <Button
          variant="outline"
          icon="open-in-new"
          label={t('settings.reviewLink.try')}
          onPress={() => void Linking.openURL(saved)}
        />
      ) : null}
    </DetailScreen>
  );
}
