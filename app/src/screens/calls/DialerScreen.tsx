import type { CallQuery } from '@home-care-crm/core/calls/schemas';
import { formatPhone } from '@home-care-crm/core/contacts/phone';
import { LINE_STATES } from '@home-care-crm/core/lines/lineState';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallLogRow } from '../../components/calls/CallLogRow';
import { DialPad } from '../../components/calls/DialPad';
import { Chip, ChipRow } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ConnectNumberPrompt } from '../../components/numbers/ConnectNumberPrompt';
import { useCallLog } from '../../hooks/calls/useCalls';
import { useLineStates } from '../../hooks/numbers/useLineStates';
import { useAccount } from '../../hooks/useAccount';
import { useLayout } from '../../hooks/useLayout';
import { useOnline } from '../../hooks/useOnline';
import { say } from '../../i18n/language';
import { goBack } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/routes';

const FILTERS = ['all', 'missed'] as const;

function CallLog({ filter }: Pick<CallQuery, 'filter'>): ReactElement {
  const { t } = useTranslation();
  const { query } = useCallLog(filter);
  return (
    <PagedList
      query={query}
      renderRow={call => <CallLogRow call={call} />}
      empty={
        <EmptyState
          icon="phone-outline"
          title={t(`calls.empty.${filter}`)}
          hint={t('calls.emptyHint')}
        />
      }
    />
  );
}

function LineNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const state = useLineStates().data?.voice;
  if (!isOnline) return <Notice tone="warning" text={t('calls.offline')} />;
  if (!state || state === 'up') return null;
  return <Notice tone="warning" text={t('calls.lineDown', { reason: say(LINE_STATES[state]) })} />;
}

/** The call log and the keypad: side by side at a desk, one at a time on a phone. */
function LogAndKeypad({ phone }: { phone?: string }): ReactElement {
  const { t } = useTranslation();
  const { isDesk } = useLayout();
  const [filter, setFilter] = useState<CallQuery['filter']>('all');
  const [wantsKeypad, setWantsKeypad] = useState(phone !== undefined);
  const [typed, setTyped] = useState(phone ?? '');
  const showsLog = isDesk || !wantsKeypad;
  const dialPad = (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4 pb-4">
      <DialPad typed={typed} onChange={setTyped} />
    </ScrollView>
  );

  return (
    <View className="w-full max-w-5xl flex-1 flex-row self-center">
      <View className="flex-1">
        <View className="gap-2 px-4 py-2">
          <LineNotice />
          <ChipRow>
            {FILTERS.map(name => (
              <Chip
                key={name}
                label={t(`calls.${name}`)}
                selected={showsLog && filter === name}
                onPress={() => {
                  setFilter(name);
                  setWantsKeypad(false);
                }}
              />
            ))}
            {!isDesk && (
              <Chip
                icon="dialpad"
                label={t('calls.keypad')}
                selected={wantsKeypad}
                onPress={() => setWantsKeypad(true)}
              />
            )}
          </ChipRow>
        </View>
        {showsLog ? <CallLog filter={filter} /> : dialPad}
      </View>
      {isDesk && <View className="w-[360px] pt-[60px]">{dialPad}</View>}
    </View>
  );
}

export function DialerScreen({ route }: ScreenProps<'Dialer'>): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { businessNumber, country } = useAccount().business;
  const number = businessNumber && formatPhone(businessNumber, country);
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: bottom }}>
      <ScreenHeader
        title={t('calls.title')}
        subtitle={number && t('calls.from', { number })}
        onBack={goBack}
      />
      {number ? <LogAndKeypad phone={route.params?.phone} /> : <ConnectNumberPrompt />}
    </View>
  );
}
