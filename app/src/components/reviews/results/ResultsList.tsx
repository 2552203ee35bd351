import type { ReviewInvite } from '@home-care-crm/core/reviews/invites';
import type { ListedReview } from '@home-care-crm/core/reviews/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvites } from '../../../hooks/reviews/useInvites';
import type { ResultsView } from '../../../hooks/reviews/useResultsView';
import { useReviews } from '../../../hooks/reviews/useReviews';
import { openScreen } from '../../../navigation/navigate';
import { EmptyState, NoResults } from '../../common/EmptyState';
import { PagedList } from '../../common/PagedList';
import { InviteRow } from './InviteRow';
import { ReviewRow } from './ReviewRow';

function NothingListed({ view }: { view: ResultsView }): ReactElement {
  const { t } = useTranslation();
  const { list, q } = view;
  if (q) return <NoResults />;
  if (list === 'invites' ? view.status : view.rating)
    return <NoResults hint={t('reviews.noneFiltered')} />;
  const ask = { label: t('reviews.ask.start'), onPress: () => openScreen('AskForReviews') };
  return (
    <EmptyState
      icon={list === 'invites' ? 'message-star-outline' : 'star-outline'}
      title={t(`reviews.empty.${list}`)}
      hint={t(`reviews.emptyHint.${list}`)}
      action={list === 'invites' ? ask : undefined}
    />
  );
}

/** One list for both kinds of row, so that its header keeps its place when the kind changes. */
export function ResultsList({
  view,
  header,
}: {
  view: ResultsView;
  header?: ReactNode;
}): ReactElement {
  const { list, q, status, rating } = view;
  const invites = useInvites({ q, status }, list === 'invites');
  const reviews = useReviews({ q, rating }, list === 'reviews');
  return (
    <PagedList<ReviewInvite | ListedReview>
      joined
      query={list === 'invites' ? invites.query : reviews.query}
      header={header}
      empty={<NothingListed view={view} />}
      renderRow={item =>
        'batchId' in item ? <InviteRow invite={item} /> : <ReviewRow review={item} />
      }
    />
  );
}
