import type { ReactElement } from 'react';

/** Asks one person for a review, from their thread or their contact page. */
export function AskForReviewSheet(_props: {
  contactId: string;
  visible: boolean;
  onClose: () => void;
}): ReactElement | null {
  return null;
}
