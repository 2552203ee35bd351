import type { CallFailure } from '@home-care-crm/core/calls/types';
import type { EndEvent } from 'jssip/lib/RTCSession';
import type { IncomingRequest } from 'jssip/lib/SIPMessage';
import type { IncomingCall } from '../voiceLine';
import { DIALLED_HEADER } from './trunkSocket';

const FAILURES: Partial<Record<number, CallFailure | null>> = {
  404: 'bad_number',
  410: 'bad_number',
  484: 'bad_number',
  604: 'bad_number',
  486: 'busy',
  600: 'busy',
  603: 'busy',
  // Nobody picked up, which is no fault.
  408: null,
  480: null,
  487: null,
};

/** The number in a SIP address's user part, which may carry parameters such as ";npdi". */
function numberIn(user: string | undefined): string | null {
  return /^\+?\d{3,15}(?=;|$)/.exec(user?.replace(/^%2B/i, '+') ?? '')?.[0] ?? null;
}

export function readInvitation(request: IncomingRequest): IncomingCall {
  const isPrivate = /\b(id|user)\b/i.test(request.getHeaders('Privacy').join());
  // A forwarded call keeps the number first dialled in To, so the request's own address leads.
  const dialled = [request.getHeader(DIALLED_HEADER), request.to.uri.user].map(numberIn);
  return {
    from: isPrivate ? null : numberIn(request.from.uri.user),
    dialled: dialled.filter(number => number !== null),
  };
}

/** Why a call never connected, or null if one side simply gave up. */
export function failureOf({ message, cause }: EndEvent): CallFailure | null {
  const status = message && 'status_code' in message ? message.status_code : null;
  if (status !== null) return FAILURES[status] === undefined ? 'line_failed' : FAILURES[status];
  return ['Canceled', 'Rejected', 'No Answer', 'Expires'].includes(cause) ? null : 'line_failed';
}
