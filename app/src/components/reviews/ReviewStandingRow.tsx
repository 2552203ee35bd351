import type { ReviewStanding } from '@home-care-crm/core/reviews/invites';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useReviewStanding } from '../../hooks/reviews/useCandidates';
import { formatDate } from '../../i18n/formats';
import { FactRow } from '../contacts/FactRow';
import { obstacleText } from './ask/standingLines';
import { AskForReviewSheet } from './AskForReviewSheet';

function summaryOf({ lastReview, obstacle }: ReviewStanding): string {
  if (lastReview && obstacle?.reason !== 'paused') {
    const date = formatDate(lastReview.postedAt);
    return t('reviews.leftStarsOn', { count: lastReview.rating, date });
  }
  return obstacle ? obstacleText(obstacle) : t('reviews.ask.notAsked');
}

/** What has come of asking a contact for a review; pressing it asks. */
export function ReviewStandingRow({ contactId }: { contactId: string }): ReactElement {
  const { data: standing } = useReviewStanding(contactId);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <FactRow
        icon="star-outline"
        label={t(standing?.lastReview ? 'reviews.standing' : 'reviews.ask.one')}
        value={standing ? summaryOf(standing) : '–'}
        onPress={() => setAsking(true)}
      />
      <AskForReviewSheet contactId={contactId} visible={asking} onClose={() => setAsking(false)} />
    </>
  );
}
