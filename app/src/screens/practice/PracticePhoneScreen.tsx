import type { PracticeOutboxItem } from '@home-care-crm/core/practice/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { PracticeCalls } from '../../components/calls/PracticeCalls';
import { Card, Section } from '../../components/common/Card';
import { DetailScreen } from '../../components/common/DetailScreen';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Sheet } from '../../components/common/Sheet';
import { ConnectNumberPrompt } from '../../components/numbers/ConnectNumberPrompt';
import { Handset } from '../../components/practice/Handset';
import { SentList } from '../../components/practice/SentList';
import {
  addressOfPersona,
  recipientOfItem,
  usePersona,
  usePracticeOutbox,
} from '../../hooks/practice/usePracticePhone';
import { useAccount } from '../../hooks/useAccount';
import { useLayout } from '../../hooks/useLayout';

function PracticeDesk(): ReactElement {
  const { t } = useTranslation();
  const { isDesk } = useLayout();
  const [persona, changePersona] = usePersona();
  const sent = usePracticeOutbox();
  const [listing, setListing] = useState(false);
  const [seenId, setSeenId] = useState<string>();

  function open(item: PracticeOutboxItem): void {
    changePersona(recipientOfItem(item));
    setListing(false);
  }

  const [latest] = sent;
  const isInView = latest?.channel === persona.channel && latest.to === addressOfPersona(persona);
  if (isInView && seenId !== latest.id) setSeenId(latest.id);
  const alerts = (
    <View className="gap-2 px-2 pt-2">
      <PracticeCalls />
      {!isDesk && latest && latest.id !== seenId && (
        <Card role="status" className="overflow-hidden border border-line">
          <SentList items={[latest]} onOpen={open} />
        </Card>
      )}
    </View>
  );

  return (
    <DetailScreen
      scroll={false}
      title={t('practice.title')}
      subtitle={t('practice.subtitle')}
      actions={
        !isDesk && (
          <IconButton
            icon="tray-full"
            label={t('practice.sent')}
            onPress={() => setListing(true)}
          />
        )
      }
    >
      <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 flex-row gap-6 px-3 pb-3 desk:px-0 desk:pb-4">
          <View className="flex-1 desk:max-h-[820px]">
            <Handset persona={persona} onChange={changePersona} alerts={alerts} />
          </View>
          {isDesk && (
            <ScrollView className="w-[280px] grow-0" contentContainerClassName="py-2">
              <Section title={t('practice.sent')} hint={t('practice.sentHint')}>
                <Card className="overflow-hidden">
                  <SentList items={sent} onOpen={open} />
                </Card>
              </Section>
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
      <Sheet visible={listing} title={t('practice.sent')} onClose={() => setListing(false)}>
        <SentList items={sent} onOpen={open} />
      </Sheet>
    </DetailScreen>
  );
}

export function PracticePhoneScreen(): ReactElement {
  const { t } = useTranslation();
  const { line } = useAccount().business;
  if (line === 'practice') return <PracticeDesk />;
  return (
    <DetailScreen title={t('practice.title')}>
      {line ? (
        <EmptyState icon="cellphone-off" title={t('practice.over')} hint={t('practice.overHint')} />
      ) : (
        <ConnectNumberPrompt />
      )}
    </DetailScreen>
  );
}
