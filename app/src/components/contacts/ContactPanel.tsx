import type { ReactElement } from 'react';

/** The person beside their thread, on a wide desk. */
export function ContactPanel(_props: { contactId: string }): ReactElement | null {
  return null;
}
