import { array, object, type ArraySchema } from 'yup';
import { idField, textField } from '../common/fields';
import { LIMITS } from '../common/limits';

export type FileKind = 'photo' | 'audio' | 'document';

export function fileKindOf(mimeType: string): FileKind {
  if (mimeType.startsWith('image/')) return 'photo';
  return mimeType.startsWith('audio/') ? 'audio' : 'document';
}

export function attachmentIdsField(): ArraySchema<string[] | undefined, object> {
  return array(idField().required()).max(LIMITS.attachmentsPerMessage);
}

export const uploadQuerySchema = object({ name: textField(1000) });
