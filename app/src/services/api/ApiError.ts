import type { ErrorBody } from '@home-care-crm/core/common/types';
import { isAxiosError } from 'axios';
import { t } from 'i18next';

const GATEWAY_STATUSES = [502, 503, 504];

/** A failed request. `message` is fit to show; `status` is null when the server never answered. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly offline: boolean;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly details: Record<string, string>;

  constructor(status: number | null, problem: ErrorBody['error']) {
    super(problem.message);
    this.status = status;
    this.offline = status === null;
    this.code = problem.code;
    this.fields = problem.fields ?? {};
    this.details = problem.details ?? {};
  }
}

export function toApiError(cause: unknown): ApiError {
  if (cause instanceof ApiError) return cause;
  const unexpected = { code: 'unexpected', message: t('common.failed') };
  if (!isAxiosError<Partial<ErrorBody> | null>(cause)) return new ApiError(500, unexpected);
  const { response } = cause;
  const problem = response?.data?.error;
  if (response && problem?.message) return new ApiError(response.status, problem);
  // A proxy answers for a server that is down.
  if (response && !GATEWAY_STATUSES.includes(response.status)) {
    return new ApiError(response.status, unexpected);
  }
  return new ApiError(null, { code: 'unreachable', message: t('shell.unreachable') });
}

/** The same request may well succeed later. */
export function isPassingFault({ status }: ApiError): boolean {
  return status === null || status === 429 || status >= 500;
}
