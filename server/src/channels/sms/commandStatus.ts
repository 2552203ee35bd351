import type { FailureCode } from '@home-care-crm/core/conversations/failures';
import type { LineState } from '@home-care-crm/core/lines/lineState';

/** SMPP 3.4, section 5.1.3. */
export const STATUS = {
  ok: 0x00,
  notBound: 0x04,
  systemError: 0x08,
  badSource: 0x0a,
  badDestination: 0x0b,
  badPassword: 0x0e,
  badSystemId: 0x0f,
  queueFull: 0x14,
  badDestinationType: 0x50,
  badDestinationPlan: 0x51,
  throttled: 0x58,
  tryLater: 0x64,
} as const;

const BUSY: number[] = [STATUS.throttled, STATUS.queueFull];
const BAD_LOGIN: number[] = [STATUS.badPassword, STATUS.badSystemId];
const FAILURES: Record<number, FailureCode> = {
  [STATUS.badSource]: 'line_unavailable',
  [STATUS.systemError]: 'line_unavailable',
  [STATUS.badDestination]: 'cannot_receive',
  [STATUS.badDestinationType]: 'cannot_receive',
  [STATUS.badDestinationPlan]: 'cannot_receive',
};

export const asksToSlowDown = (status: number): boolean => BUSY.includes(status);

export const submitFailure = (status: number): FailureCode => FAILURES[status] ?? 'refused';

export const bindProblem = (status: number): LineState =>
  BAD_LOGIN.includes(status) ? 'wrong_password' : 'refused';
