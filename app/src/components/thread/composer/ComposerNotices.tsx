import { CHANNEL_TRAITS } from '@home-care-crm/core/conversations/channels';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { focusComposer } from '../../../hooks/thread/composerFocus';
import type { ComposerState } from '../../../hooks/thread/useComposer';
import { formatNumber } from '../../../i18n/formats';
import { VisitorLeftNotice } from '../../chat/VisitorLeftNotice';
import { Notice } from '../../common/Notice';
import { TextLineNotice } from '../../numbers/TextLineNotice';
import { BlockNotice } from './BlockNotice';

interface ComposerNoticesProps {
  thread: Thread;
  composer: ComposerState;
  /** The names that a public reply gives away. */
  exposed: string[];
}

export function ComposerNotices({ thread, composer, exposed }: ComposerNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { target, draft, longestBody, strandedFiles } = composer;
  if (target?.block)
    return <BlockNotice block={target.block} url={target.url} contact={thread.contact} />;

  const excess = draft.body.trim().length - longestBody;
  const isPublic = target && CHANNEL_TRAITS[target.channel].isPublic;
  return (
    <>
      {target?.phone && <TextLineNotice />}
      {target?.channel === 'chat' && (
        <VisitorLeftNotice thread={thread} onText={() => focusComposer({ channel: 'sms' })} />
      )}
      {isPublic && exposed.length === 0 && <Notice icon="earth" text={t('thread.public.notice')} />}
      {exposed.length > 0 && (
        <Notice tone="warning" text={t('thread.public.names', { names: exposed.join(', ') })} />
      )}
      {excess > 0 && (
        <Notice
          tone="danger"
          text={t('thread.tooLong', { count: excess, limit: formatNumber(longestBody) })}
        />
      )}
      {strandedFiles && <Notice tone="danger" text={t('thread.noFiles')} />}
    </>
  );
}
