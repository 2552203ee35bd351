import { asDialled, canBeDialled, emergencyNumberIn } from '@home-care-crm/core/calls/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { usePlaceCall } from '../../hooks/calls/usePlaceCall';
import { useAccount } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { COLORS } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Keypad } from './Keypad';

interface DialPadProps {
  typed: string;
  onChange: (typed: string) => void;
}

export function DialPad({ typed, onChange }: DialPadProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useAccount().business;
  const isOnline = useOnline();
  const placeCall = usePlaceCall();
  const isEmergency = emergencyNumberIn(typed) !== null;
  const canCall = isEmergency || (isOnline && canBeDialled(typed, country));
  const call = (): void => {
    if (canCall) placeCall({ phone: typed });
  };
  const append = (character: string): void => onChange(asDialled(typed + character, country));

  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center pl-11">
        <TextInput
          aria-label={t('calls.number')}
          placeholder={t('calls.number')}
          placeholderTextColor={COLORS.quiet}
          inputMode="tel"
          showSoftInputOnFocus={false}
          maxLength={30}
          maxFontSizeMultiplier={1.3}
          className="min-h-12 min-w-0 flex-1 text-center text-[24px] font-semibold text-ink"
          value={typed}
          onChangeText={onChange}
          onSubmitEditing={call}
        />
        <IconButton
          variant="bare"
          icon="backspace-outline"
          label={t('calls.erase')}
          disabled={!typed}
          onPress={() => onChange(asDialled(typed.replace(/[^ ()-]?[ ()-]*$/, ''), country))}
          onLongPress={() => onChange('')}
        />
      </View>
      <Keypad onPress={append} onPlus={() => append('+')} />
      {isEmergency && <Notice tone="warning" text={t('calls.emergency')} />}
      <Button icon="phone" label={t('calls.call')} disabled={!canCall} onPress={call} />
    </Card>
  );
}
