import type { ReactElement } from 'react';

/** A person's own alert choices, on their account page. */
export function AlertsSection(): ReactElement | null {
  return null;
}
