import { formatPhone } from '@home-care-crm/core/contacts/phone';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNumberAdoption, useVisitor } from '../../hooks/channels/useVisitor';
import { useAccount } from '../../hooks/useAccount';
import { openScreen } from '../../navigation/navigate';
import type { ApiError } from '../../services/api/ApiError';
import { Button } from '../common/Button';
import { askToConfirm } from '../common/Confirm';
import { Notice } from '../common/Notice';
import { toast } from '../common/Toasts';

interface VisitorLeftProps {
  thread: Thread;
  /** The contact has a number now, and the composer should turn to it. */
  onText: () => void;
}

export function VisitorLeftNotice({ thread, onText }: VisitorLeftProps): ReactElement | null {
  const { t } = useTranslation();
  const { country, businessNumber } = useAccount().business;
  const visitor = useVisitor(thread);
  const adoption = useNumberAdoption(thread);
  if (!visitor || visitor.present) return null;

  const { contact } = thread;
  const phone = contact.phone ?? visitor.claimedPhone;
  const number = phone && formatPhone(phone, country);

  /** The number may be someone else's, whom staff can text or merge this visitor into. */
  function explain({ message, details: { contactId } }: ApiError): void {
    const label = t('channels.visitor.openHolder');
    const action = contactId
      ? { label, onPress: () => openScreen('Contact', { contactId }) }
      : undefined;
    toast(message, { tone: 'warning', action });
  }

  async function text(): Promise<void> {
    if (contact.phone || !phone) return onText();
    const agreed = await askToConfirm({
      icon: 'message-text',
      title: t('channels.visitor.confirmTitle', { number }),
      message: t('channels.visitor.confirmHint', { name: contact.name }),
      confirmLabel: t('channels.visitor.confirm'),
    });
    if (agreed) adoption.mutate(phone, { onSuccess: onText, onError: explain });
  }

  return (
    <Notice tone="warning" icon="account-clock-outline" text={t('channels.visitor.left')}>
      {phone && businessNumber && !contact.smsOptOut ? (
        <Button
          variant="link"
          className="-mb-2 self-start"
          label={t('channels.visitor.text', { number })}
          onPress={() => void text()}
        />
      ) : null}
    </Notice>
  );
}
