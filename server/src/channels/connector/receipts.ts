import { DAY, MINUTE } from '../../platform/clock';
import type { Tx } from '../../platform/context';
import type { ConnectorRow } from '../../platform/database/tables/connectors';
import { Refusal } from '../../platform/errors';

/** A signature is good for five minutes; the rest is for a bridge's own late retries. */
const RECEIPT_LIFE = 7 * DAY;

export const replayed = (): Refusal =>
  new Refusal(409, 'replayed', {
    en: 'A request with this webhook-id was already taken. Nothing changed.',
    es: 'Ya se recibió una solicitud con este webhook-id. No cambió nada.',
  });

/** Refuses a replay. If the event is then refused, its receipt is undone with the rest. */
export async function takeReceipt(
  tx: Tx,
  connector: ConnectorRow,
  webhookId: string,
): Promise<void> {
  const { id: connectorId, lastEventAt } = connector;
  const fresh = await tx.db
    .insertInto('connectorReceipts')
    .values({ connectorId, webhookId, receivedAt: tx.now })
    .onConflict(conflict => conflict.doNothing())
    .returning('webhookId')
    .executeTakeFirst();
  if (!fresh) throw replayed();

  if (tx.now - (lastEventAt ?? 0) < MINUTE) return;
  await tx.db
    .updateTable('connectors')
    .set({ lastEventAt: tx.now })
    .where('id', '=', connectorId)
    .execute();
  await tx.db
    .deleteFrom('connectorReceipts')
    .where('connectorId', '=', connectorId)
    .where('receivedAt', '<', tx.now - RECEIPT_LIFE)
    .execute();
}
