import { LIMITS } from '@home-care-crm/core/common/limits';
import type { IsoTime } from '@home-care-crm/core/common/types';
import { CHANNEL_TRAITS } from '@home-care-crm/core/conversations/channels';
import { pickTarget, type ReplyTarget } from '@home-care-crm/core/conversations/replyTargets';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import { useState } from 'react';
import { addToOutbox } from '../../services/thread/outbox';
import { draftIdOf } from '../../store/slices/draftsSlice';
import type { Draft } from '../../types/draft';
import { useAccount } from '../useAccount';
import type { Destination } from './composerFocus';
import { changeDraft, readDraft, useDraft } from './useDraft';
import { useReplyTargets } from './useReplyTargets';
import { cachedTimeline } from './useTimeline';

export interface ComposerState {
  draftId: string;
  draft: Draft;
  isNote: boolean;
  targets: ReplyTarget[];
  /** Undefined for a note, and until the targets have loaded. */
  target: ReplyTarget | undefined;
  longestBody: number;
  /** Files are attached that this channel cannot carry. */
  strandedFiles: boolean;
  /** Something can be written and sent this way. */
  isOpen: boolean;
  canSend: boolean;
  choose: (destination: Destination) => void;
  edit: (change: Partial<Draft>) => void;
  send: (sendAt?: IsoTime) => void;
}

function hasOnlyANote(threadId: string): boolean {
  const written = (isNote: boolean): boolean => readDraft(draftIdOf(threadId, isNote)).body !== '';
  return written(true) && !written(false);
}

export function useComposer(thread: Thread): ComposerState {
  const { user } = useAccount();
  const targets = useReplyTargets(thread);
  const [chosen, setChosen] = useState<Destination | null>(() =>
    hasOnlyANote(thread.id) ? 'note' : null,
  );
  const isNote = chosen === 'note';
  const draftId = draftIdOf(thread.id, isNote);
  const draft = useDraft(draftId);
  const target = isNote ? undefined : pickTarget(targets, chosen ?? draft.target);

  const body = draft.body.trim();
  const hasFiles = draft.attachments.length > 0;
  const longestBody = target
    ? CHANNEL_TRAITS[target.channel].longestBody
    : LIMITS.messageCharacters;
  const strandedFiles = hasFiles && target?.carriesFiles === false;
  const isOpen = isNote || target?.block === null;
  const canSend =
    isOpen && (body !== '' || hasFiles) && body.length <= longestBody && !strandedFiles;

  function choose(destination: Destination): void {
    setChosen(destination);
    const picked = destination !== 'note' && pickTarget(targets, destination);
    if (picked) changeDraft(draftIdOf(thread.id, false), { target: picked });
  }

  function send(sendAt?: IsoTime): void {
    // A second press can come before the emptied composer is drawn.
    if (!canSend || readDraft(draftId) !== draft) return;
    addToOutbox({
      userId: user.id,
      threadId: thread.id,
      target: target ?? null,
      body,
      attachments: draft.attachments,
      sendAt,
      writtenAfter: cachedTimeline(thread.id)?.items[0]?.createdAt ?? thread.lastMessageAt,
    });
    changeDraft(draftId, { body: '', attachments: [] });
  }

  const edit = (change: Partial<Draft>): void =>
    changeDraft(draftId, { target: target ?? draft.target, ...change });

  return {
    draftId,
    draft,
    isNote,
    targets,
    target,
    longestBody,
    strandedFiles,
    isOpen,
    canSend,
    choose,
    edit,
    send,
  };
}
