import { CALL_KEYS, type CallKey } from '@home-care-crm/core/calls/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const LETTERS = ['', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

interface KeypadProps {
  onPress: (key: CallKey) => void;
  /** Holding 0, as on any phone. */
  onPlus?: () => void;
}

export function Keypad({ onPress, onPlus }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const spoken: Partial<Record<CallKey, string>> = { '*': t('calls.star'), '#': t('calls.pound') };
  return (
    <View
      role="group"
      aria-label={t('calls.keypad')}
      className="w-[264px] flex-row flex-wrap justify-between gap-y-3 self-center"
    >
      {CALL_KEYS.map((key, index) => (
        <Touchable
          key={key}
          aria-label={spoken[key] ?? key}
          className="min-h-16 w-[76px] items-center justify-center rounded-3xl bg-fill hover:bg-line"
          onPress={() => onPress(key)}
          onLongPress={key === '0' ? onPlus : undefined}
        >
          <AppText variant="title" weight="medium">
            {key}
          </AppText>
          <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.5}>
            {(key === '0' && onPlus ? '+' : LETTERS[index]) || ' '}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
