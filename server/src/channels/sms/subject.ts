import { whileHolding } from '../../platform/leases';
import type { Subject } from '../../platform/subject';
import { readCarrierAccount } from './carrierAccount';
import { carrierTransport } from './carrierTransport';
import { giveUpWaitingJob } from './receivedParts';

export const smsSubject: Subject = {
  transports: [carrierTransport],
  jobs: [giveUpWaitingJob],
  async start(ctx) {
    const { SMPP_URL } = ctx.settings.environment;
    if (!SMPP_URL) return;
    const account = readCarrierAccount(SMPP_URL);
    const { holdLine } = await import('./holdLine');
    return whileHolding(ctx, 'text line', () => holdLine(ctx, account));
  },
};
