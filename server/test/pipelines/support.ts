import type { Page } from '@home-care-crm/core/common/types';
import type { Opportunity, Pipeline, PipelineKind } from '@home-care-crm/core/pipelines/types';
import type { Agency } from '../../../scripts/support/agency';

type Caller = Pick<Agency, 'api'>;

export function addPipeline({ api }: Caller, kind: PipelineKind, more = {}): Promise<Pipeline> {
  const stages = ['New', 'Visit', 'Started'].map(name => ({ name }));
  return api.post('/pipelines', { name: kind, kind, stages, ...more });
}

export function addCard(
  { api }: Caller,
  pipeline: Pipeline,
  contactId: string,
  more = {},
): Promise<Opportunity> {
  return api.post('/opportunities', { pipelineId: pipeline.id, contactId, ...more });
}

export async function cardsIn({ api }: Caller, pipeline: Pipeline): Promise<Opportunity[]> {
  return (await api.get<Page<Opportunity>>(`/opportunities?pipelineId=${pipeline.id}`)).items;
}
