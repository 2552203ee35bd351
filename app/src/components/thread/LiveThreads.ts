import { t } from 'i18next';
import { useEffect } from 'react';
import { openThread } from '../../navigation/navigate';
import type { ApiError } from '../../services/api/ApiError';
import { followThreads } from '../../services/thread/liveThreads';
import { dropFromOutbox, refusedTextListeners } from '../../services/thread/outbox';
import type { OutboxItem } from '../../types/outbox';
import { copyText } from '../common/Copy';
import { toast } from '../common/Toasts';

/** Its author may be on any screen by the time the server turns a text down. */
function tellOfRefusal({ clientId, threadId, body }: OutboxItem, error: ApiError): void {
  if (error.code === 'thread_gone') {
    dropFromOutbox(clientId);
    const action = { label: t('common.copy'), onPress: () => void copyText(body) };
    return toast(t('thread.refusedGone'), { tone: 'danger', action });
  }
  const action = { label: t('thread.open'), onPress: () => openThread({ threadId }) };
  toast(t('thread.status.failed', { reason: error.message }), { tone: 'danger', action });
}

export function LiveThreads(): null {
  useEffect(() => refusedTextListeners.add(tellOfRefusal), []);
  useEffect(() => followThreads(), []);
  return null;
}
