import type { CallSettings } from '@home-care-crm/core/calls/settings';
import type { Phrase } from '@home-care-crm/core/common/language';
import type { Tx } from '../platform/context';
import { getBusiness, type BusinessScope } from '../platform/database/owned';
import type { CallSettingsRow } from '../platform/database/tables/calls';
import { fromJson } from '../platform/database/tables/values';

export const standardTextBack = (agency: string): Phrase => ({
  en: `${agency}: Sorry we missed your call. Text us here and we will answer soon. Reply STOP to opt out.`,
  es: `${agency}: No pudimos contestar tu llamada. Escribe a este número y te responderemos pronto. Responde STOP para darte de baja.`,
});

export async function readCallSettings({
  db,
  businessId,
}: BusinessScope): Promise<CallSettingsRow> {
  const stored = await db
    .selectFrom('callSettings')
    .selectAll()
    .where('businessId', '=', businessId)
    .executeTakeFirst();
  const unset = { textBackBody: null, greeting: null, withheldContactId: null };
  return stored ?? { businessId, textBack: 0, callsAbroad: 0, ...unset };
}

export async function changeCallSettings(tx: Tx, change: Partial<CallSettingsRow>): Promise<void> {
  const settings = { ...(await readCallSettings(tx)), ...change };
  await tx.db
    .insertInto('callSettings')
    .values(settings)
    .onConflict(conflict => conflict.column('businessId').doUpdateSet(settings))
    .execute();
  tx.emit('records:changed', { key: ['call-settings'] });
}

export async function currentCallSettings(scope: BusinessScope): Promise<CallSettings> {
  const row = await readCallSettings(scope);
  const { name } = await getBusiness(scope);
  return {
    textBack: row.textBack === 1,
    textBackBody: row.textBackBody ?? standardTextBack(name).en,
    callsAbroad: row.callsAbroad === 1,
    greeting: row.greeting && fromJson(row.greeting),
  };
}
