import { postOutside } from '../../channels/outside/postOutside';
import { privateHosts } from '../../channels/outside/privateHosts';
import type { Context } from '../../platform/context';
import type { PushDeviceRow } from '../../platform/database/tables/notifications';
import { secretNamed } from '../../platform/secrets';
import { resultOfStatus, type PushMessage, type PushResult } from './pushMessage';

/** Push services want a contact, and Safari's refuses one that is not a public address. */
const NO_CONTACT = 'mailto:operator@example.com';

interface VapidKeys {
  publicKey: string;
  privateKey: string;
}

/** Made on first use, so Web Push needs no set-up. */
export async function vapidKeys(ctx: Context): Promise<VapidKeys> {
  const { generateVAPIDKeys } = await import('web-push');
  const stored = await secretNamed(ctx, 'vapid', () => JSON.stringify(generateVAPIDKeys()));
  return JSON.parse(stored) as VapidKeys;
}

/** Serves browsers and UnifiedPush alike. The library only encrypts and signs; the guard sends. */
export async function sendWebPush(
  ctx: Context,
  { pushToken, p256dh, auth }: PushDeviceRow,
  { payload, lifetimeSec }: PushMessage,
): Promise<PushResult> {
  const { generateRequestDetails } = await import('web-push');
  const subject = ctx.origin.startsWith('https:') ? ctx.origin : NO_CONTACT;
  const { headers, body } = generateRequestDetails(
    { endpoint: pushToken, keys: { p256dh, auth } },
    JSON.stringify(payload),
    { vapidDetails: { subject, ...(await vapidKeys(ctx)) }, TTL: lifetimeSec, urgency: 'high' },
  );
  const answer = await postOutside({ url: pushToken, headers, body }, privateHosts(ctx));
  if (answer.outcome === 'unanswered') return 'busy';
  if (answer.outcome === 'forbidden') return 'refused';
  return answer.status === 404 ? 'gone' : resultOfStatus(answer.status);
}
