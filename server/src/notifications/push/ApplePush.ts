import type { Provider } from '@parse/node-apn';
import { perServer } from '../../platform/context';
import { readAppleAccount, type AppleAccount } from './appleAccount';
import { resultOfStatus, type PushMessage, type PushResult } from './pushMessage';

/** One connection to APNs, opened by the first push. */
export class ApplePush {
  private provider?: Provider;

  constructor(private readonly account: AppleAccount) {}

  async send(deviceToken: string, { payload, lifetimeSec }: PushMessage): Promise<PushResult> {
    const { default: apn } = await import('@parse/node-apn');
    this.provider ??= new apn.Provider(this.account.connection);
    const notification = new apn.Notification({
      topic: this.account.bundleId,
      pushType: 'alert',
      alert: { title: payload.title, body: payload.body },
      sound: 'default',
      collapseId: String(payload.id),
      expiry: Math.floor(Date.now() / 1000) + lifetimeSec,
      // expo-notifications hands the app whatever is under `body` as the alert's data.
      payload: { body: { threadId: payload.threadId } },
    });
    const [failure] = (await this.provider.send(notification, deviceToken)).failed;
    if (!failure) return 'accepted';
    const status = Number(failure.status);
    return status ? resultOfStatus(status) : 'busy';
  }

  async close(): Promise<void> {
    await this.provider?.shutdown();
  }
}

/** Null on a server that has no Apple key. */
export const applePush = perServer(({ settings }) => {
  const account = readAppleAccount(settings.environment);
  return account && new ApplePush(account);
});
