import { formatPhone } from '@home-care-crm/core/contacts/phone';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addressOfPersona, type Persona } from '../../hooks/practice/usePracticePhone';
import { useAccount } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Dock } from './Dock';
import { PersonaSheet } from './PersonaSheet';
import { CallBar, WritingBar } from './PlayBar';
import { Transcript } from './Transcript';

interface HandsetProps {
  persona: Persona;
  onChange: (change: Partial<Persona>) => void;
  /** Drops in under the status bar, as a phone's notifications do. */
  alerts: ReactNode;
}

/** The contact's phone. */
export function Handset({ persona, onChange, alerts }: HandsetProps): ReactElement {
  const { t } = useTranslation();
  const { name, country } = useAccount().business;
  const [switching, setSwitching] = useState(false);
  const { channel } = persona;
  const address = addressOfPersona(persona);
  const who = t('practice.youAre', { who: formatPhone(address, country) });
  return (
    <View className="flex-1 rounded-[36px] bg-ink px-1.5 pb-1.5">
      <Touchable
        feel="row"
        aria-label={`${who}. ${t('practice.switch')}`}
        className="min-h-11 flex-row items-center justify-center gap-1.5 px-6"
        onPress={() => setSwitching(true)}
      >
        <AppText variant="label" color="white" numberOfLines={1} className="shrink">
          {who}
        </AppText>
        <Icon name="chevron-down" size={18} color="white" />
      </Touchable>
      <View className="flex-1 overflow-hidden rounded-[30px] bg-white">
        <View className="flex-row items-center gap-2.5 border-b border-line px-4 py-2.5">
          <Avatar name={name} size={36} />
          <View className="flex-1">
            <AppText variant="strong" level={2} numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="caption" color="secondary">
              {t(`practice.app.${channel}`)}
            </AppText>
          </View>
        </View>
        {alerts}
        <View key={channel + address} className="flex-1">
          <Transcript persona={persona} />
          {channel === 'call' ? <CallBar persona={persona} /> : <WritingBar persona={persona} />}
        </View>
        <Dock open={channel} onOpen={next => onChange({ channel: next })} />
      </View>
      {switching && (
        <PersonaSheet persona={persona} onChange={onChange} onClose={() => setSwitching(false)} />
      )}
    </View>
  );
}
