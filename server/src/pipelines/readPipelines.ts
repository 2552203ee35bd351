import type { Pipeline } from '@home-care-crm/core/pipelines/types';
import { getOwned, type BusinessScope } from '../platform/database/owned';
import type { PipelineRow } from '../platform/database/tables/pipelines';

export const MOST_PIPELINES = 50;

async function withStages({ db }: BusinessScope, rows: PipelineRow[]): Promise<Pipeline[]> {
  const stages = await db
    .selectFrom('stages')
    .selectAll()
    .where('pipelineId', 'in', ['', ...rows.map(({ id }) => id)])
    .orderBy('order')
    .execute();
  return rows.map(row => ({
    ...row,
    stages: stages
      .filter(({ pipelineId }) => pipelineId === row.id)
      .map(({ id, name, order }) => ({ id, name, order })),
  }));
}

/** Oldest first. */
export async function listPipelines(scope: BusinessScope): Promise<Pipeline[]> {
  const rows = await scope.db
    .selectFrom('pipelines')
    .selectAll()
    .where('businessId', '=', scope.businessId)
    .orderBy('id')
    .limit(MOST_PIPELINES)
    .execute();
  return withStages(scope, rows);
}

export async function getPipeline(scope: BusinessScope, id: string): Promise<Pipeline> {
  return (await withStages(scope, [await getOwned(scope, 'pipelines', id)]))[0] as Pipeline;
}
