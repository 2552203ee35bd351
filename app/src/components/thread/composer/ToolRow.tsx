import type { IsoTime } from '@home-care-crm/core/common/types';
import type { Contact } from '@home-care-crm/core/contacts/types';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FileUploads } from '../../../hooks/attachments/useFileUploads';
import type { ComposerState } from '../../../hooks/thread/useComposer';
import { useLayout } from '../../../hooks/useLayout';
import { AttachButton } from '../../attachments/AttachButton';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { LaterSheet } from '../../common/LaterSheet';
import { AskForReviewSheet } from '../../reviews/AskForReviewSheet';
import { DestinationPicker } from './DestinationPicker';
import { SavedRepliesSheet } from './SavedRepliesSheet';

interface ToolRowProps {
  contact: Contact;
  composer: ComposerState;
  uploads: FileUploads;
  counter: ReactNode;
  onInsert: (text: string) => void;
  onSend: (sendAt?: IsoTime) => void;
}

export function ToolRow({
  contact,
  composer,
  uploads,
  counter,
  onInsert,
  onSend,
}: ToolRowProps): ReactElement {
  const { isNote, isOpen, target, draft } = composer;
  const canSend = composer.canSend && !uploads.busy;
  const { t } = useTranslation();
  const { isDesk, isWide } = useLayout();
  // With nothing to send later, its place is free. A wide screen has the contact panel instead.
  const offersReview = !isWide && !canSend && contact.type === 'client';
  const [sheet, setSheet] = useState<'saved' | 'later' | 'review' | null>(null);
  const close = (): void => setSheet(null);
  const send = {
    label: t(isNote ? 'thread.addNote' : 'thread.send'),
    icon: isNote ? 'check' : 'send',
    disabled: !canSend,
    onPress: () => onSend(),
  } as const;

  return (
    <View className="flex-row items-center pb-1.5 pl-2 pr-1.5">
      <DestinationPicker composer={composer} />
      {(isNote || target?.carriesFiles) && <AttachButton uploads={uploads} disabled={!isOpen} />}
      {isNote ? (
        <IconButton
          variant="bare"
          icon="at"
          label={t('thread.mentionSomeone')}
          onPress={() => onInsert('@')}
        />
      ) : (
        <>
          <IconButton
            variant="bare"
            icon="lightning-bolt-outline"
            label={t('thread.saved.title')}
            disabled={!isOpen}
            onPress={() => setSheet('saved')}
          />
          {offersReview ? (
            <IconButton
              variant="bare"
              icon="star-plus-outline"
              label={t('thread.askForReview')}
              onPress={() => setSheet('review')}
            />
          ) : (
            <IconButton
              variant="bare"
              icon="clock-outline"
              label={t('thread.later.title')}
              disabled={!canSend}
              onPress={() => setSheet('later')}
            />
          )}
        </>
      )}
      <View className="flex-1 items-end pr-2">{counter}</View>
      {isDesk ? <Button size="medium" {...send} /> : <IconButton variant="gradient" {...send} />}
      {sheet === 'saved' && (
        <SavedRepliesSheet
          contact={contact}
          written={draft.body}
          onInsert={onInsert}
          onClose={close}
        />
      )}
      {sheet === 'review' && <AskForReviewSheet visible contactId={contact.id} onClose={close} />}
      {sheet === 'later' && (
        <LaterSheet
          title={t('thread.later.title')}
          hint={t('thread.later.hint')}
          confirmLabel={t('thread.later.confirm')}
          onChoose={onSend}
          onClose={close}
        />
      )}
    </View>
  );
}
