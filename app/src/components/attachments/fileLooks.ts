import { fileKindOf, type FileKind } from '@home-care-crm/core/attachments/rules';
import type { Attachment } from '@home-care-crm/core/conversations/message';
import { formatNumber } from '../../i18n/formats';
import type { IconName } from '../common/Icon';

const ICONS: Record<FileKind, IconName> = {
  photo: 'image-outline',
  audio: 'waveform',
  document: 'file-document-outline',
};

export const iconOfFile = ({ mimeType }: Attachment): IconName => ICONS[fileKindOf(mimeType)];

export function sizeOfFile({ size }: Attachment): string {
  if (size < 2 ** 20) return `${formatNumber(Math.ceil(size / 2 ** 10))} kB`;
  return `${formatNumber(size / 2 ** 20, { maximumFractionDigits: 1 })} MB`;
}
