import { RING_SECONDS } from '@home-care-crm/core/calls/rules';
import { callSettingsSchema } from '@home-care-crm/core/calls/schemas';
import type { CallSettings } from '@home-care-crm/core/calls/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GreetingCard } from '../../components/calls/GreetingCard';
import { Button } from '../../components/common/Button';
import { RowCard, Section } from '../../components/common/Card';
import { DetailScreen } from '../../components/common/DetailScreen';
import { FormField } from '../../components/common/FormField';
import { QueryView } from '../../components/common/QueryView';
import { toast } from '../../components/common/Toasts';
import { SwitchRow } from '../../components/common/Toggles';
import { useCallSettings, useSaveCallSettings } from '../../hooks/calls/useCallSettings';
import { useCheckedForm } from '../../hooks/useCheckedForm';

function TextBackForm({ textBackBody }: Pick<CallSettings, 'textBackBody'>): ReactElement {
  const { t } = useTranslation();
  const save = useSaveCallSettings();
  const form = useCheckedForm({
    schema: callSettingsSchema,
    defaults: { textBackBody },
    onSubmit: values => save.mutateAsync(values).then(() => toast(t('common.saved'))),
  });
  return (
    <View className="gap-3 p-4">
      <FormField
        form={form}
        name="textBackBody"
        label={t('calls.settings.textBackBody')}
        multiline
      />
      <Button size="medium" label={t('common.save')} busy={form.submitting} onPress={form.submit} />
    </View>
  );
}

export function CallSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const save = useSaveCallSettings();
  return (
    <DetailScreen title={t('calls.settings.title')}>
      <QueryView query={useCallSettings()}>
        {settings => (
          <>
            <Section
              title={t('calls.settings.voicemail')}
              hint={t('calls.settings.voicemailHint', { seconds: RING_SECONDS })}
            >
              <GreetingCard greeting={settings.greeting} />
            </Section>
            <Section title={t('calls.settings.missedCalls')}>
              <RowCard>
                <SwitchRow
                  icon="message-reply-text-outline"
                  label={t('calls.settings.textBack')}
                  hint={t('calls.settings.textBackHint')}
                  checked={settings.textBack}
                  onChange={textBack => save.mutate({ textBack })}
                />
                {settings.textBack && <TextBackForm textBackBody={settings.textBackBody} />}
              </RowCard>
            </Section>
            <Section title={t('calls.settings.dialling')}>
              <RowCard>
                <SwitchRow
                  icon="earth"
                  label={t('calls.settings.abroad')}
                  hint={t('calls.settings.abroadHint')}
                  checked={settings.callsAbroad}
                  onChange={callsAbroad => save.mutate({ callsAbroad })}
                />
              </RowCard>
            </Section>
          </>
        )}
      </QueryView>
    </DetailScreen>
  );
}
