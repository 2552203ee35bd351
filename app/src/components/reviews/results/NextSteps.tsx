import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCandidateCounts } from '../../../hooks/reviews/useCandidates';
import { openScreen } from '../../../navigation/navigate';
import { RowCard } from '../../common/Card';
import { Row } from '../../common/Row';

interface NextStepsProps {
  unanswered: number;
  onShowReviews: () => void;
  onShowQr: () => void;
}

/** What could be done now, for the room that a desk leaves under the figures. */
export function NextSteps({ unanswered, onShowReviews, onShowQr }: NextStepsProps): ReactElement {
  const { t } = useTranslation();
  const ready = useCandidateCounts().data?.ready;
  return (
    <RowCard>
      {unanswered > 0 && (
        <Row
          icon="reply"
          tone="warning"
          label={t('reviews.next.unanswered', { count: unanswered })}
          onPress={onShowReviews}
        />
      )}
      {ready !== undefined && ready !== 0 && (
        <Row
          icon="account-heart-outline"
          label={ready ? t('reviews.next.ready', { count: ready }) : t('reviews.next.manyReady')}
          hint={t('reviews.next.readyHint')}
          onPress={() => openScreen('AskForReviews')}
        />
      )}
      <Row
        icon="printer-outline"
        label={t('reviews.next.poster')}
        hint={t('reviews.next.posterHint')}
        onPress={onShowQr}
      />
    </RowCard>
  );
}
