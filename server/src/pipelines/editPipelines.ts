import {
  STAGE_COUNT,
  type PipelineChange,
  type PipelineInput,
} from '@home-care-crm/core/pipelines/schemas';
import { PIPELINES_KEY, type Pipeline, type Stage } from '@home-care-crm/core/pipelines/types';
import type { Tx } from '../platform/context';
import { badInput, notFound, Refusal } from '../platform/errors';
import { newId } from '../platform/ids';
import { landLeads } from './leads';
import { getPipeline, listPipelines, MOST_PIPELINES } from './readPipelines';

const REPEATED_STAGE = { en: 'Name each stage once.', es: 'Indica cada etapa una sola vez.' };

const pipelinesChanged = (tx: Tx): void => tx.emit('records:changed', { key: PIPELINES_KEY });

async function removeEmptyStage({ db }: Tx, { id, name }: Stage): Promise<void> {
  const held = db.selectFrom('opportunities').select('id').where('stageId', '=', id).limit(1);
  if (await held.executeTakeFirst()) {
    throw new Refusal(409, 'stage_in_use', {
      en: `"${name}" still holds opportunities. Move or delete them first, won and lost ones too.`,
      es: `"${name}" aún tiene oportunidades. Muévelas o elimínalas primero, también las ganadas y las perdidas.`,
    });
  }
  await db.deleteFrom('stages').where('id', '=', id).execute();
}

/** Makes the pipeline's stages these, in this order. */
async function setStages(
  tx: Tx,
  pipeline: Pipeline,
  wanted: PipelineInput['stages'],
): Promise<void> {
  const keptIds = wanted.flatMap(({ id }) => id ?? []);
  if (keptIds.some(kept => !pipeline.stages.some(({ id }) => id === kept))) throw notFound();
  if (new Set(keptIds).size < keptIds.length) throw badInput({ stages: REPEATED_STAGE });
  for (const stage of pipeline.stages) {
    if (!keptIds.includes(stage.id)) await removeEmptyStage(tx, stage);
  }
  const owners = { businessId: tx.businessId, pipelineId: pipeline.id };
  await tx.db
    .insertInto('stages')
    .values(wanted.map(({ id = newId(), name }, order) => ({ ...owners, id, name, order })))
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(({ ref }) => ({ name: ref('excluded.name'), order: ref('excluded.order') })),
    )
    .execute();
  pipelinesChanged(tx);
}

export async function createPipeline(tx: Tx, input: PipelineInput): Promise<Pipeline> {
  if ((await listPipelines(tx)).length >= MOST_PIPELINES) {
    throw new Refusal(409, 'too_many_pipelines', {
      en: `An agency can have ${MOST_PIPELINES} pipelines. Delete one first.`,
      es: `Una agencia puede tener ${MOST_PIPELINES} embudos. Elimina uno primero.`,
    });
  }
  const row = { id: newId(), businessId: tx.businessId, name: input.name, kind: input.kind };
  await tx.db.insertInto('pipelines').values(row).execute();
  await setStages(
    tx,
    { ...row, stages: [] },
    input.stages.map(({ name }) => ({ name })),
  );
  const pipeline = await getPipeline(tx, row.id);
  if (input.includeLeads) await landLeads(tx, pipeline);
  return pipeline;
}

export async function changePipeline(
  tx: Tx,
  id: string,
  change: PipelineChange,
): Promise<Pipeline> {
  const pipeline = await getPipeline(tx, id);
  const { name, kind, stages } = { ...pipeline, ...change };
  await tx.db.updateTable('pipelines').set({ name, kind }).where('id', '=', id).execute();
  await setStages(tx, pipeline, stages);
  return getPipeline(tx, id);
}

export async function deleteStage(tx: Tx, pipelineId: string, stageId: string): Promise<void> {
  const pipeline = await getPipeline(tx, pipelineId);
  const others = pipeline.stages.filter(({ id }) => id !== stageId);
  if (others.length === pipeline.stages.length) throw notFound();
  if (others.length === 0) throw new Refusal(409, 'last_stage', STAGE_COUNT);
  await setStages(tx, pipeline, others);
}

export async function deletePipeline(tx: Tx, id: string): Promise<void> {
  for (const stage of (await getPipeline(tx, id)).stages) await removeEmptyStage(tx, stage);
  await tx.db.deleteFrom('pipelines').where('id', '=', id).execute();
  pipelinesChanged(tx);
}
