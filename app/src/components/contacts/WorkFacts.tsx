import type { Contact } from '@home-care-crm/core/contacts/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useThreadActions } from '../../hooks/inbox/useThreadActions';
import { useThread } from '../../hooks/thread/useThread';
import { useAccount } from '../../hooks/useAccount';
import { useStaff } from '../../hooks/useStaff';
import { AssignSheet } from '../inbox/AssignSheet';
import { ContactOpportunities } from '../pipelines/ContactOpportunities';
import { ReviewStandingRow } from '../reviews/ReviewStandingRow';
import { FactRow } from './FactRow';

function AssigneeRow({ threadId }: { threadId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const staff = useStaff().data;
  const thread = useThread(threadId).data;
  const { assign } = useThreadActions();
  const [choosing, setChoosing] = useState(false);
  if (!thread) return null;

  const name = staff?.find(({ id }) => id === thread.assigneeId)?.displayName;
  const isMine = thread.assigneeId === user.id;
  return (
    <>
      <FactRow
        icon="account-outline"
        label={t('contacts.assignedTo')}
        value={isMine ? t('inbox.assign.me', { name }) : (name ?? t('inbox.assign.nobody'))}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <AssignSheet
          assigneeId={thread.assigneeId}
          onAssign={assignee => assign([thread], assignee)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

/** Where the agency stands with a person: who answers them, reviews and pipelines. */
export function WorkFacts({ contact }: { contact: Contact }): ReactElement {
  return (
    <>
      <AssigneeRow threadId={contact.threadId} />
      <ReviewStandingRow contactId={contact.id} />
      <ContactOpportunities contactId={contact.id} />
    </>
  );
}
