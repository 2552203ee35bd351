import { chatSettingsSchema } from '@home-care-crm/core/chat/schemas';
import type { ChatSetup } from '@home-care-crm/core/chat/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card, RowCard, Section } from '../../components/common/Card';
import { CopyBox } from '../../components/common/Copy';
import { DetailScreen } from '../../components/common/DetailScreen';
import { FormFailure, FormField } from '../../components/common/FormField';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { toast, toastError } from '../../components/common/Toasts';
import { SwitchRow } from '../../components/common/Toggles';
import { changeChatSettings, useChatSetup } from '../../hooks/channels/useChatSetup';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])[:/]/;

function GreetingCard({ greeting }: { greeting: string | null }): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema: chatSettingsSchema,
    defaults: { greeting: greeting ?? '' },
    onSubmit: async (values): Promise<void> => {
      form.reset({ greeting: (await changeChatSettings(values)).greeting ?? '' });
      toast(t('common.saved'));
    },
  });
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);
  return (
    <Card className="gap-3 p-4">
      <FormField
        form={form}
        name="greeting"
        label={t('channels.chat.greeting')}
        hint={t('channels.chat.greetingHint')}
        placeholder={t('channels.chat.greetingExample')}
      />
      <FormFailure form={form} />
      {isDirty && <Button label={t('common.save')} busy={form.submitting} onPress={form.submit} />}
    </Card>
  );
}

function ChatSetupView({ enabled, greeting, scriptTag, pageUrl }: ChatSetup): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RowCard>
        <SwitchRow
          icon="web"
          label={t('channels.chat.accept')}
          hint={t(enabled ? 'channels.chat.on' : 'channels.chat.off')}
          checked={enabled}
          onChange={on => void changeChatSettings({ enabled: on }).catch(toastError)}
        />
      </RowCard>
      <Card className="p-4">
        <Section title={t('channels.chat.onSite')} hint={t('channels.chat.onSiteHint')}>
          <CopyBox text={scriptTag} label={t('channels.chat.copyTag')} />
          {LOOPBACK.test(pageUrl) && <Notice tone="warning" text={t('channels.chat.localOnly')} />}
        </Section>
      </Card>
      <Card className="p-4">
        <Section title={t('channels.chat.page')} hint={t('channels.chat.pageHint')}>
          <CopyBox text={pageUrl} label={t('channels.chat.copyLink')} />
          <Button
            variant="tint"
            size="medium"
            icon="open-in-new"
            label={t('channels.chat.try')}
            onPress={() => void Linking.openURL(pageUrl)}
          />
        </Section>
      </Card>
      <GreetingCard greeting={greeting} />
    </>
  );
}

export function WebChatScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('common.channel.chat')}>
      <QueryView query={useChatSetup()}>{setup => <ChatSetupView {...setup} />}</QueryView>
    </DetailScreen>
  );
}
