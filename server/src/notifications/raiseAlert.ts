import { wantsAlert, type AlertKind } from '@home-care-crm/core/alerts/preferences';
import type { Tx } from '../platform/context';
import { scheduleJob } from '../platform/jobs/schedule';
import { readChoices } from './choices';
import { listDevices } from './devices';
import { alertId } from './push/pushMessage';
import { pushJob } from './sendPush';

interface Alert {
  kind: Exclude<AlertKind, 'test'>;
  threadId: string;
  /** All staff when left out. Either way, each person's preferences have the last word. */
  userIds?: readonly string[];
  assigneeId?: string | null;
}

/** Queues a push to each device that should hear of this, in the transaction that caused it. */
export async function raiseAlert(tx: Tx, alert: Alert): Promise<void> {
  const { kind, threadId, userIds } = alert;
  const devices = await listDevices(tx, tx.now);
  if (devices.length === 0) return;
  const choices = await readChoices(tx);
  for (const { userId, sessionId } of devices) {
    if (userIds?.includes(userId) === false) continue;
    if (!wantsAlert(choices.of(userId), alert, userId)) continue;
    // Under one key, a burst of messages in a thread waits as one push.
    const key = `${sessionId}:${alertId(alert)}`;
    await scheduleJob(tx, pushJob, { kind, threadId, sessionId, raisedAt: tx.now }, { key });
  }
}
