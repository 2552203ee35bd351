import { LIMITS } from '@home-care-crm/core/common/limits';
import type { Attachment } from '@home-care-crm/core/conversations/message';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast, toastError } from '../../components/common/Toasts';
import { pickFiles } from '../../services/attachments/pickFiles';
import { uploadPickedFile } from '../../services/attachments/transfers';
import type { FileSource, PickedFile } from '../../types/pickedFile';
import { problemOf } from '../../utils/problems';
import { useStableCallback } from '../useStableCallback';

interface FileUploadOptions {
  /** How many files the message has already. */
  count: number;
  onUploaded: (attachment: Attachment) => void;
}

export interface FileUploads {
  pick: (source: FileSource) => void;
  pending: PickedFile[];
  busy: boolean;
}

export function useFileUploads({ count, onUploaded }: FileUploadOptions): FileUploads {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PickedFile[]>([]);
  const deliver = useStableCallback(onUploaded);

  async function upload(file: PickedFile): Promise<void> {
    const refuse = (why: string): void => toast(`${file.name}: ${why}`, { tone: 'danger' });
    if ((file.size ?? 0) > LIMITS.attachmentBytes) refuse(t('channels.files.tooLarge'));
    else await uploadPickedFile(file).then(deliver, error => refuse(problemOf(error).message));
    setPending(files => files.filter(each => each !== file));
  }

  async function add(picked: PickedFile[]): Promise<void> {
    const limit = LIMITS.attachmentsPerMessage;
    const fitting = picked.slice(0, Math.max(0, limit - count - pending.length));
    if (fitting.length < picked.length) {
      toast(t('channels.files.tooMany', { limit }), { tone: 'warning' });
    }
    setPending(files => [...files, ...fitting]);
    // One at a time keeps the order in which they were chosen.
    for (const file of fitting) await upload(file);
  }

  return {
    pick: source => void pickFiles(source).then(add).catch(toastError),
    pending,
    busy: pending.length > 0,
  };
}
