import {
  savedReplySchema,
  type SavedReplyInput,
} from '@home-care-crm/core/conversations/savedReplies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteSavedReply, useSaveReply } from '../../../hooks/thread/useSavedReplies';
import { useCheckedForm } from '../../../hooks/useCheckedForm';
import { Button } from '../../common/Button';
import { askToConfirm } from '../../common/Confirm';
import { FormField } from '../../common/FormField';
import { FormSheet } from '../../common/FormSheet';

/** A new one has no id yet. */
export type SavedReplyDraft = SavedReplyInput & { id?: string };

interface SavedReplyFormProps {
  reply: SavedReplyDraft;
  onClose: () => void;
}

export function SavedReplyForm({
  reply: { id, ...defaults },
  onClose,
}: SavedReplyFormProps): ReactElement {
  const { t } = useTranslation();
  const save = useSaveReply(id);
  const deletion = useDeleteSavedReply();
  const form = useCheckedForm({
    schema: savedReplySchema,
    defaults,
    onSubmit: input => save.mutateAsync(input).then(onClose),
  });

  async function confirmDeletion(replyId: string): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('thread.saved.deleteTitle'),
      message: t('thread.saved.deleteHint'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) deletion.mutate(replyId, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={t(id ? 'thread.saved.edit' : 'thread.saved.add')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
    >
      <FormField form={form} name="title" label={t('thread.saved.name')} />
      <FormField
        form={form}
        name="body"
        multiline
        label={t('thread.saved.body')}
        hint={t('thread.saved.bodyHint')}
      />
      {id && (
        <Button
          variant="link"
          icon="delete-outline"
          label={t('common.delete')}
          busy={deletion.isPending}
          onPress={() => void confirmDeletion(id)}
        />
      )}
    </FormSheet>
  );
}
