import type { InboxFilter } from '@home-care-crm/core/conversations/inboxView';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInboxList } from '../../hooks/inbox/useInboxList';
import { FIRST_VIEW, isNarrowed, type InboxChoices } from '../../hooks/inbox/useInboxRequest';
import { useAccount } from '../../hooks/useAccount';
import { openScreen } from '../../navigation/navigate';
import { EmptyState, NoResults } from '../common/EmptyState';

function CaughtUp({ filter }: { filter: InboxFilter }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="check-all"
      tone="success"
      title={t(`inbox.empty.${filter}`)}
      hint={t(`inbox.empty.${filter}Hint`)}
    />
  );
}

/** With no open thread, the agency is either new or has dealt with everything. */
function NothingOpen({ onCompose }: { onCompose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { user, business } = useAccount();
  const elsewhere = [
    useInboxList({ filter: 'all', status: 'closed' }),
    useInboxList({ filter: 'all', status: 'snoozed' }),
  ];
  if (elsewhere.some(list => list.rows.length > 0)) return <CaughtUp filter="all" />;
  if (elsewhere.some(list => list.query.isLoading)) return null;

  const isAdmin = user.role === 'admin';
  const nextStep = (): { label: string; onPress: () => void } | undefined => {
    if (!business.businessNumber) {
      const connect = {
        label: t('inbox.empty.connect'),
        onPress: () => openScreen('BusinessNumber'),
      };
      return isAdmin ? connect : undefined;
    }
    return isAdmin && business.line === 'practice'
      ? { label: t('inbox.empty.practice'), onPress: () => openScreen('PracticePhone') }
      : { label: t('inbox.empty.start'), onPress: onCompose };
  };
  const action = nextStep();
  return (
    <EmptyState
      icon="inbox-outline"
      title={t('inbox.empty.none')}
      hint={t(action ? 'inbox.empty.noneHint' : 'inbox.empty.askAdmin')}
      action={action}
    />
  );
}

interface InboxEmptyProps {
  choices: InboxChoices;
  onCompose: () => void;
}

export function InboxEmpty({ choices, onCompose }: InboxEmptyProps): ReactElement {
  const { t } = useTranslation();
  const { request, setView } = choices;
  if ('q' in request) return <NoResults hint={t('inbox.empty.searchHint')} />;
  if (isNarrowed(request)) {
    const clear = { label: t('inbox.filters.clear'), onPress: () => setView(FIRST_VIEW) };
    return <NoResults hint={t('inbox.empty.filteredHint')} action={clear} />;
  }
  if (request.filter !== 'all') return <CaughtUp filter={request.filter} />;
  return <NothingOpen onCompose={onCompose} />;
}
