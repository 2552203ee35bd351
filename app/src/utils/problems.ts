import { t } from 'i18next';

interface Problem {
  /** Fit to show as it is. */
  message: string;
  fields: Record<string, string>;
  offline: boolean;
}

/** What went wrong with a request, whatever was thrown. */
export function problemOf(error: unknown): Problem {
  const known: Partial<Problem> = error instanceof Error ? error : {};
  return {
    message: known.message || t('common.failed'),
    fields: known.fields ?? {},
    offline: known.offline ?? false,
  };
}
