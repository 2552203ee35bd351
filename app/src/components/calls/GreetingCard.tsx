import type { CallSettings } from '@home-care-crm/core/calls/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGreetingRecorder, useRemoveGreeting } from '../../hooks/calls/useCallSettings';
import { useStopwatch } from '../../hooks/calls/useCallWords';
import { useAccount } from '../../hooks/useAccount';
import { MessageFiles } from '../attachments/MessageFiles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { askToConfirm } from '../common/Confirm';
import { Notice } from '../common/Notice';

function RecordingTime({ since }: { since: number }): ReactElement {
  const { t } = useTranslation();
  const time = useStopwatch(since);
  return (
    <AppText role="timer" variant="strong" color="danger">
      {t('calls.settings.recording', { time })}
    </AppText>
  );
}

export function GreetingCard({ greeting }: Pick<CallSettings, 'greeting'>): ReactElement {
  const { t } = useTranslation();
  const { line } = useAccount().business;
  const recorder = useGreetingRecorder();
  const removal = useRemoveGreeting();

  async function remove(): Promise<void> {
    const isSure = await askToConfirm({
      title: t('calls.settings.removeTitle'),
      message: t('calls.settings.removeHint'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (isSure) removal.mutate();
  }

  if (recorder.since !== null) {
    return (
      <Card className="gap-3 p-4">
        <RecordingTime since={recorder.since} />
        <Button
          size="medium"
          icon="stop"
          label={t('calls.settings.stopAndSave')}
          busy={recorder.busy}
          onPress={recorder.save}
        />
        <Button variant="link" label={t('common.cancel')} onPress={recorder.discard} />
      </Card>
    );
  }
  return (
    <Card className="gap-3 p-4">
      {greeting ? (
        <MessageFiles attachments={[greeting]} />
      ) : (
        <AppText color="secondary">{t('calls.settings.noGreeting')}</AppText>
      )}
      {line === null || line === 'practice' ? (
        <Notice text={t('calls.settings.needsRealLine')} />
      ) : (
        <Button
          variant="outline"
          size="medium"
          icon="microphone"
          label={t(greeting ? 'calls.settings.recordAgain' : 'calls.settings.record')}
          busy={recorder.busy}
          onPress={recorder.start}
        />
      )}
      {greeting && <Button variant="link" label={t('common.remove')} onPress={remove} />}
    </Card>
  );
}
