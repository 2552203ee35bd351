import type { ReactElement } from 'react';

/** One person's timeline between its header and its composer. */
export function ThreadPane(_props: {
  threadId: string;
  messageId?: string;
  compose?: 'sms';
  onBack?: () => void;
}): ReactElement | null {
  return null;
}
