import type { Contact } from '@home-care-crm/core/contacts/types';
import { REPLY_BLOCKS, type ReplyBlock } from '@home-care-crm/core/conversations/replyTargets';
import { openURL } from 'expo-linking';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceCall } from '../../../hooks/calls/usePlaceCall';
import { say } from '../../../i18n/language';
import { openScreen } from '../../../navigation/navigate';
import { Notice } from '../../common/Notice';
import { toastError } from '../../common/Toasts';
import { ConnectNumberPrompt } from '../../numbers/ConnectNumberPrompt';

interface BlockNoticeProps {
  block: ReplyBlock;
  contact: Contact;
  /** A review's own page. */
  url: string | null;
}

interface WayOut {
  advice?: string;
  action?: ComponentProps<typeof Notice>['action'];
}

/** Why no reply can go this way, and what to do instead. */
export function BlockNotice({ block, contact, url }: BlockNoticeProps): ReactElement {
  const { t } = useTranslation();
  const placeCall = usePlaceCall();
  const contactId = contact.id;

  if (block === 'no_business_number') return <ConnectNumberPrompt compact />;

  const edit = (label: string): WayOut['action'] => ({
    label,
    onPress: () => openScreen('ContactForm', { contactId }),
  });
  const waysOut: Record<typeof block, WayOut> = {
    no_phone: { action: edit(t('thread.blocked.addNumber')) },
    opted_out:
      contact.optOutBy === 'staff'
        ? { advice: t('thread.blocked.byStaff'), action: edit(t('common.edit')) }
        : {
            advice: t('thread.blocked.untilStart'),
            action: { label: t('thread.callThem'), onPress: () => placeCall({ contactId }) },
          },
    read_only: url
      ? {
          action: {
            label: t('thread.blocked.openReview'),
            onPress: () => void openURL(url).catch(toastError),
          },
        }
      : { advice: t('thread.blocked.answerThere') },
    practice_only: {},
  };
  const { advice = '', action } = waysOut[block];
  return (
    <Notice tone="warning" text={`${say(REPLY_BLOCKS[block])} ${advice}`.trim()} action={action} />
  );
}
