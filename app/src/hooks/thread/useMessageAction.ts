import type { Message } from '@home-care-crm/core/conversations/message';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiError } from '../../services/api/ApiError';
import { api } from '../../services/api/client';
import { acceptMessage, dropFromOutbox, retryInOutbox } from '../../services/thread/outbox';
import { changeTimeline } from '../../services/thread/timelineCache';
import { draftIdOf } from '../../store/slices/draftsSlice';
import { focusComposer } from './composerFocus';
import { changeDraft, readDraft } from './useDraft';

export type MessageAction = 'retry' | 'release' | 'discard' | 'edit';

async function discard({ id, threadId }: Message, onDevice: boolean): Promise<void> {
  if (onDevice) return dropFromOutbox(id);
  await api.delete(`/messages/${id}`);
  changeTimeline(threadId, { remove: id });
}

/** Back into the composer, after whatever is there already. */
function putInComposer({ threadId, kind, body, channel, identityId, replyToId }: Message): void {
  const draftId = draftIdOf(threadId, kind === 'note');
  changeDraft(draftId, { body: `${readDraft(draftId).body}\n${body}`.trim() });
  focusComposer(channel ? { channel, identityId, replyToId } : 'note');
}

/** What can be done about a message that has not left, whether the server has it or not. */
export function useMessageAction(
  message: Message,
  onDevice: boolean,
): UseMutationResult<void, ApiError, MessageAction> {
  return useMutation({
    mutationFn: async action => {
      if (action === 'discard' || action === 'edit') await discard(message, onDevice);
      else if (onDevice) retryInOutbox(message.id);
      else acceptMessage(await api.post(`/messages/${message.id}/${action}`));
      if (action === 'edit') putInComposer(message);
    },
  });
}
