import type { IsoTime } from '@home-care-crm/core/common/types';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useComposer } from '../../../hooks/thread/useComposer';
import { useComposerFocus } from '../../../hooks/thread/useComposerFocus';
import { useDraftFiles } from '../../../hooks/thread/useDraftFiles';
import { useExposedNames } from '../../../hooks/thread/useExposedNames';
import { useMentionPicker } from '../../../hooks/thread/useMentionPicker';
import { useTyping } from '../../../hooks/thread/useTyping';
import { useAccount } from '../../../hooks/useAccount';
import { useLayout } from '../../../hooks/useLayout';
import { DraftFiles } from '../../attachments/DraftFiles';
import { AppText } from '../../common/AppText';
import { askToConfirm } from '../../common/Confirm';
import { ComposerFrame } from './ComposerFrame';
import { ComposerInput } from './ComposerInput';
import { ComposerNotices } from './ComposerNotices';
import { Counter } from './Counter';
import { MentionList } from './MentionList';
import { PresenceNotice } from './PresenceNotice';
import { addressOf } from './targetWords';
import { ToolRow } from './ToolRow';

export function Composer({ thread, compose }: { thread: Thread; compose?: 'sms' }): ReactElement {
  const { t } = useTranslation();
  const { country } = useAccount().business;
  const { isDesk, isWide } = useLayout();
  const composer = useComposer(thread);
  const { draft, isNote, isOpen, target } = composer;
  const { input, focus } = useComposerFocus(composer, compose);
  const uploads = useDraftFiles(composer);
  const exposed = useExposedNames(thread.contact, composer);
  const { typing, noteKeystroke } = useTyping(isNote ? '' : draft.body);
  const [cursor, setCursor] = useState(Infinity);

  function write(body: string): void {
    composer.edit({ body });
    setCursor(body.length);
    focus();
  }

  const mentions = useMentionPicker(isNote ? draft.body : '', cursor, write);

  async function send(sendAt?: IsoTime): Promise<void> {
    if (!composer.canSend || uploads.busy) return;
    const warning = {
      title: t('thread.public.confirmTitle'),
      message: t('thread.public.names', { names: exposed.join(', ') }),
      confirmLabel: t('thread.public.confirm'),
      danger: true,
    };
    if (exposed.length > 0 && !(await askToConfirm(warning))) return;
    composer.send(sendAt);
    focus();
  }

  function onKey(key: string): boolean {
    if (mentions.onKey(key)) return true;
    if (key !== 'Enter' || !isDesk) return false;
    void send();
    return true;
  }

  const counter = <Counter composer={composer} />;
  return (
    <View className="gap-2 px-4 pb-3 pt-1 desk:px-5 desk:pb-4">
      <PresenceNotice threadId={thread.id} typing={typing} />
      <ComposerNotices thread={thread} composer={composer} exposed={exposed} />
      <MentionList {...mentions} />
      <ComposerFrame isNote={isNote} isBlocked={!!target?.block}>
        <View className="min-h-6 flex-row flex-wrap justify-between gap-x-2 px-3 pt-2">
          <AppText
            variant="caption"
            color={isNote ? 'warning' : 'quiet'}
            numberOfLines={1}
            className="shrink"
          >
            {isNote ? t('thread.to.staff') : target && addressOf(target, country)}
          </AppText>
          {!isWide && counter}
        </View>
        <ComposerInput
          ref={input}
          label={t(isNote ? 'thread.note' : 'thread.message')}
          placeholder={t(isNote ? 'thread.notePlaceholder' : 'thread.placeholder')}
          value={draft.body}
          editable={isOpen || !target}
          onChangeText={body => {
            composer.edit({ body });
            noteKeystroke();
          }}
          onCursor={setCursor}
          onKey={onKey}
        />
        <DraftFiles
          attachments={draft.attachments}
          uploads={uploads}
          onRemove={id =>
            composer.edit({ attachments: draft.attachments.filter(file => file.id !== id) })
          }
        />
        <ToolRow
          contact={thread.contact}
          composer={composer}
          uploads={uploads}
          counter={isWide && counter}
          onInsert={text => write(`${draft.body.trimEnd()} ${text}`.trimStart())}
          onSend={sendAt => void send(sendAt)}
        />
      </ComposerFrame>
    </View>
  );
}
