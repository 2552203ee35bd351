import type { Context } from '../platform/context';
import type { PushDeviceRow } from '../platform/database/tables/notifications';
import type { Job } from '../platform/jobs/job';
import { findDevice, forgetDevice } from './devices';
import { applePush } from './push/ApplePush';
import {
  composePush,
  type AlertSubject,
  type PushMessage,
  type PushResult,
} from './push/pushMessage';
import { sendWebPush } from './push/webPush';

/** With the queue's backoff, about four minutes. */
const MOST_ATTEMPTS = 9;

export async function sendPush(
  ctx: Context,
  device: PushDeviceRow,
  message: PushMessage,
): Promise<PushResult> {
  const { service, pushToken } = device;
  const result =
    service === 'apns'
      ? ((await applePush(ctx)?.send(pushToken, message)) ?? 'refused')
      : await sendWebPush(ctx, device, message);
  if (result === 'gone') await forgetDevice(ctx, pushToken);
  if (result === 'refused') ctx.log.warn({ service }, 'A push service refused an alert');
  return result;
}

export const pushJob: Job<AlertSubject & { sessionId: string; raisedAt: number }> = {
  kind: 'push',
  async run(ctx, alert, { attempts }) {
    // Read now and not when the alert was raised: its owner may have signed out since.
    const device = await findDevice(ctx, alert.sessionId);
    if (!device) return;
    const message = composePush(alert, device.language, ctx.clock.now() - alert.raisedAt);
    if (message.lifetimeSec <= 0) return;
    const result = await sendPush(ctx, device, message);
    if (result === 'busy' && attempts < MOST_ATTEMPTS) throw new Error('The push service is busy.');
  },
};
