import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHandset } from '../../hooks/calls/useHandset';
import { showMicrophoneHelp } from '../../services/calls/handset';
import { openMicrophoneSettings } from '../../services/calls/microphone';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

export function MicrophoneHelp(): ReactElement {
  const { t } = useTranslation();
  const close = (): void => showMicrophoneHelp(false);
  const where = openMicrophoneSettings ? 'phone' : 'browser';
  return (
    <Sheet
      padded
      visible={useHandset().needsMicrophone}
      title={t('calls.microphone.title')}
      onClose={close}
    >
      <AppText color="secondary">{t(`calls.microphone.${where}`)}</AppText>
      <Button
        label={t(openMicrophoneSettings ? 'calls.microphone.openSettings' : 'common.done')}
        onPress={() => {
          close();
          void openMicrophoneSettings?.();
        }}
      />
    </Sheet>
  );
}
