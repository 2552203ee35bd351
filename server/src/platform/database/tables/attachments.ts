import type { BusinessRecord } from './values';

export interface AttachmentRow extends BusinessRecord {
  /** Null until it is sent. Deleting the message deletes the file. */
  messageId: string | null;
  /** Who alone may send it: a user's id, a visitor's or a connector's. */
  uploader: string;
  name: string;
  mimeType: string;
  size: number;
  createdAt: number;
}

export interface AttachmentTables {
  attachments: AttachmentRow;
  /** Apart, so that changing an attachment's row does not rewrite its content. */
  attachmentBytes: { attachmentId: string; bytes: Buffer };
}
