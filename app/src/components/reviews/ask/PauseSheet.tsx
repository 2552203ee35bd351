import { PAUSE_CAUSES, type Candidate, type PauseCause } from '@home-care-crm/core/reviews/invites';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePause } from '../../../hooks/reviews/useCandidates';
import { useContactName } from '../../../hooks/useContactName';
import { AppText } from '../../common/AppText';
import type { IconName } from '../../common/Icon';
import { Row } from '../../common/Row';
import { Sheet } from '../../common/Sheet';
import { toast } from '../../common/Toasts';
import { SwitchRow } from '../../common/Toggles';

const CAUSE_ICONS: Record<PauseCause, IconName> = {
  hospital: 'hospital-building',
  bereavement: 'flower-outline',
  other: 'pause',
};

interface PauseSheetProps {
  candidate: Candidate;
  onClose: () => void;
}

export function PauseSheet({ candidate, onClose }: PauseSheetProps): ReactElement {
  const { t } = useTranslation();
  const name = useContactName()(candidate);
  const pause = usePause(candidate.id);
  const [wholeCircle, setWholeCircle] = useState(true);
  const isPaused = candidate.obstacle?.reason === 'paused';

  const choosing = (cause: PauseCause | null) => (): void =>
    pause.mutate(
      { cause, wholeCircle },
      {
        onSuccess: () => {
          toast(t(cause ? 'reviews.pause.done' : 'reviews.pause.resumed'));
          onClose();
        },
      },
    );

  return (
    <Sheet
      visible
      title={t(isPaused ? 'reviews.pause.changeFor' : 'reviews.pause.for', { name })}
      onClose={onClose}
    >
      <AppText variant="small" color="secondary" className="px-4">
        {t('reviews.pause.hint')}
      </AppText>
      <SwitchRow
        label={t('reviews.pause.wholeCircle')}
        checked={wholeCircle}
        onChange={setWholeCircle}
      />
      <View className="border-t border-fill">
        {isPaused ? (
          <Row
            icon="play"
            label={t('reviews.pause.resume')}
            disabled={pause.isPending}
            trailing={null}
            onPress={choosing(null)}
          />
        ) : (
          PAUSE_CAUSES.map(cause => (
            <Row
              key={cause}
              icon={CAUSE_ICONS[cause]}
              label={t(`reviews.pause.${cause}`)}
              disabled={pause.isPending}
              trailing={null}
              onPress={choosing(cause)}
            />
          ))
        )}
      </View>
    </Sheet>
  );
}
