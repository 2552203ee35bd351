import { fold } from '@home-care-crm/core/common/words';
import type { Contact } from '@home-care-crm/core/contacts/types';
import { fillSavedReply, type SavedReply } from '@home-care-crm/core/conversations/savedReplies';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSavedReplies } from '../../../hooks/thread/useSavedReplies';
import { useAccount } from '../../../hooks/useAccount';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { EmptyState, NoResults } from '../../common/EmptyState';
import { IconButton } from '../../common/IconButton';
import { QueryView } from '../../common/QueryView';
import { SearchField } from '../../common/SearchField';
import { Sheet } from '../../common/Sheet';
import { Touchable } from '../../common/Touchable';
import { SavedReplyForm, type SavedReplyDraft } from './SavedReplyForm';

const SEARCH_FROM = 6;

interface SavedRepliesSheetProps {
  contact: Contact;
  /** What is in the composer, with which a new saved reply starts. */
  written: string;
  onInsert: (text: string) => void;
  onClose: () => void;
}

export function SavedRepliesSheet({
  contact,
  written,
  onInsert,
  onClose,
}: SavedRepliesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { business } = useAccount();
  const query = useSavedReplies();
  const [typed, setTyped] = useState('');
  const [editing, setEditing] = useState<SavedReplyDraft | null>(null);
  if (editing) return <SavedReplyForm reply={editing} onClose={() => setEditing(null)} />;

  function drawRow(reply: SavedReply): ReactElement {
    const text = fillSavedReply(reply.body, contact, business.name);
    return (
      <View key={reply.id} className="flex-row items-center pr-2">
        <Touchable
          feel="row"
          className="min-h-14 flex-1 justify-center px-4 py-2 hover:bg-page"
          onPress={() => {
            onClose();
            onInsert(text);
          }}
        >
          <AppText variant="strong">{reply.title}</AppText>
          <AppText variant="small" color="secondary" numberOfLines={2}>
            {text}
          </AppText>
        </Touchable>
        <IconButton
          variant="bare"
          icon="pencil-outline"
          label={t('thread.saved.editNamed', { title: reply.title })}
          onPress={() => setEditing(reply)}
        />
      </View>
    );
  }

  function drawList(replies: SavedReply[]): ReactElement | ReactElement[] {
    if (replies.length === 0) {
      return (
        <EmptyState
          icon="lightning-bolt-outline"
          title={t('thread.saved.none')}
          hint={t('thread.saved.noneHint')}
        />
      );
    }
    const found = replies.filter(({ title, body }) =>
      fold(`${title} ${body}`).includes(fold(typed.trim())),
    );
    return found.length > 0 ? found.map(drawRow) : <NoResults />;
  }

  const search = (
    <SearchField placeholder={t('common.search')} value={typed} onChangeText={setTyped} />
  );
  return (
    <Sheet
      visible
      title={t('thread.saved.title')}
      header={(query.data?.length ?? 0) >= SEARCH_FROM && search}
      footer={
        <Button
          variant="outline"
          icon="plus"
          label={t('thread.saved.add')}
          onPress={() => setEditing({ title: '', body: written })}
        />
      }
      onClose={onClose}
    >
      <QueryView query={query}>{drawList}</QueryView>
    </Sheet>
  );
}
