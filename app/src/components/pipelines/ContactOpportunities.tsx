import type { ReactElement } from 'react';

/** A person's opportunities, with a way to add one. */
export function ContactOpportunities(_props: { contactId: string }): ReactElement | null {
  return null;
}
