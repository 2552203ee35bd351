import { toCents } from '@home-care-crm/core/pipelines/money';
import type { OpportunityChange, OpportunityInput } from '@home-care-crm/core/pipelines/schemas';
import { OPPORTUNITIES_KEY, type Pipeline } from '@home-care-crm/core/pipelines/types';
import type { Tx } from '../platform/context';
import { getOwned } from '../platform/database/owned';
import type { OpportunityRow } from '../platform/database/tables/pipelines';
import { badInput } from '../platform/errors';
import { newId } from '../platform/ids';
import { getPipeline } from './readPipelines';

const OTHER_PIPELINE = {
  en: 'That stage belongs to another pipeline.',
  es: 'Esa etapa pertenece a otro embudo.',
};

export const opportunitiesChanged = (tx: Tx): void =>
  tx.emit('records:changed', { key: OPPORTUNITIES_KEY });

/** A new card in the pipeline's first stage. */
export function freshOpportunity(tx: Tx, pipeline: Pipeline, contactId: string): OpportunityRow {
  return {
    id: newId(),
    businessId: tx.businessId,
    pipelineId: pipeline.id,
    stageId: pipeline.stages[0]?.id ?? '',
    contactId,
    ownerId: null,
    valueCents: null,
    status: 'open',
    notes: '',
    stageEnteredAt: tx.now,
    isUntouchedLead: 0,
  };
}

async function withChange(
  tx: Tx,
  before: OpportunityRow,
  change: OpportunityChange,
): Promise<OpportunityRow> {
  const { stageId, ownerId, status, notes } = { ...before, ...change };
  const after: OpportunityRow = { ...before, stageId, ownerId, status, notes, isUntouchedLead: 0 };
  if (typeof change.ownerId === 'string') await getOwned(tx, 'users', change.ownerId);
  if (stageId !== before.stageId) {
    const stage = await getOwned(tx, 'stages', stageId);
    if (stage.pipelineId !== before.pipelineId) throw badInput({ stageId: OTHER_PIPELINE });
    after.stageEnteredAt = tx.now;
  }
  const { value } = change;
  if (value !== undefined) after.valueCents = value === null ? null : toCents(value);
  return after;
}

/** Returns its id. */
export async function addOpportunity(tx: Tx, input: OpportunityInput): Promise<string> {
  const pipeline = await getPipeline(tx, input.pipelineId);
  const contact = await getOwned(tx, 'contacts', input.contactId);
  const row = await withChange(tx, freshOpportunity(tx, pipeline, contact.id), input);
  await tx.db.insertInto('opportunities').values(row).execute();
  opportunitiesChanged(tx);
  return row.id;
}

export async function changeOpportunity(
  tx: Tx,
  id: string,
  change: OpportunityChange,
): Promise<void> {
  const row = await withChange(tx, await getOwned(tx, 'opportunities', id), change);
  await tx.db.updateTable('opportunities').set(row).where('id', '=', id).execute();
  opportunitiesChanged(tx);
}

export async function deleteOpportunity(tx: Tx, id: string): Promise<void> {
  await getOwned(tx, 'opportunities', id);
  await tx.db.deleteFrom('opportunities').where('id', '=', id).execute();
  opportunitiesChanged(tx);
}
