import { editBusiness } from '../../accounts/records';
import { wakeSending } from '../../conversations/outgoing/queue';
import { isOnRealLine } from '../../numbers/businessOnNumber';
import type { Tx } from '../../platform/context';
import type { ConnectorRow } from '../../platform/database/tables/connectors';
import { Refusal } from '../../platform/errors';
import { listConnectors, takesReplies } from './connectors';

/** On a practice number, the answer to a real person's text would go nowhere. */
export function requireRealNumber(tx: Tx): void {
  if (isOnRealLine(tx.business)) return;
  throw new Refusal(422, 'no_real_number', {
    en: "Connect the agency's real number first, in Settings > Business number.",
    es: 'Conecta primero el número real de la agencia, en Ajustes > Número del negocio.',
  });
}

async function takeOverTexts(tx: Tx, connector: ConnectorRow): Promise<void> {
  requireRealNumber(tx);
  if (!takesReplies(connector, 'sms')) {
    throw new Refusal(422, 'cannot_carry_texts', {
      en: 'To carry texts, a connector needs the texts channel and a reply address.',
      es: 'Para llevar los textos, el conector necesita ese canal y una dirección de respuesta.',
    });
  }
  await tx.db
    .updateTable('connectors')
    .set({ carriesTexts: 0 })
    .where('businessId', '=', tx.businessId)
    .where('id', '!=', connector.id)
    .execute();
}

/** After a connector changed: the number's texts go by the one that carries them, or the carrier. */
export async function settleTextLine(tx: Tx, changed: ConnectorRow): Promise<void> {
  if (changed.carriesTexts) await takeOverTexts(tx, changed);
  const isCarried = (await listConnectors(tx)).some(({ carriesTexts }) => carriesTexts);
  const [line, former] = isCarried
    ? (['connector', 'carrier'] as const)
    : (['carrier', 'connector'] as const);
  if (tx.business.line !== former) return;
  await editBusiness(tx, { line });
  // Only texts that the former line surely never had can move; the others fail in plain sight.
  await tx.db
    .updateTable('messages')
    .set({ transport: line })
    .where(eb => eb.and({ businessId: tx.businessId, transport: former, attempts: 0 }))
    .where('dueAt', 'is not', null)
    .where('phone', 'is not', null)
    .where('attachments', 'is', null)
    .execute();
  wakeSending(tx);
}
