import { pipelineSchema, type PipelineInput } from '@home-care-crm/core/pipelines/schemas';
import type { Pipeline, PipelineKind } from '@home-care-crm/core/pipelines/types';
import { t } from 'i18next';
import { useFieldArray, useWatch, type UseFieldArrayReturn } from 'react-hook-form';
import { useCheckedForm, type CheckedForm } from '../useCheckedForm';
import { useSavePipeline } from './usePipelines';

type Outline = Pick<PipelineInput, 'name' | 'kind' | 'stages'>;

export interface PipelineForm {
  form: CheckedForm<PipelineInput>;
  stages: UseFieldArrayReturn<PipelineInput, 'stages', 'key'>;
  kind: PipelineKind;
  chooseKind: (kind: PipelineKind) => void;
  isEdited: boolean;
  saved?: Pipeline;
}

function usualFor(kind: PipelineKind): Outline {
  const stages = t(`pipelines.usual.${kind}.stages`).split('|');
  return { kind, name: t(`pipelines.usual.${kind}.name`), stages: stages.map(name => ({ name })) };
}

const stageNames = ({ stages }: Pick<Outline, 'stages'>): string =>
  stages.map(({ name }) => name).join('\n');

export function usePipelineForm(pipeline: Pipeline | undefined): PipelineForm {
  const save = useSavePipeline(pipeline?.id);
  const form = useCheckedForm({
    schema: pipelineSchema,
    defaults: { ...(pipeline ?? usualFor('sales')), includeLeads: true },
    onSubmit: values => save.mutateAsync(values),
  });
  const { control } = form;
  const stages = useFieldArray({ control, name: 'stages', keyName: 'key' });
  const [name, kind, typedStages] = useWatch({ control, name: ['name', 'kind', 'stages'] });
  const start = pipeline ?? usualFor(kind);
  const hasOwnStages = stageNames({ stages: typedStages }) !== stageNames(start);

  /** A new pipeline takes the kind's usual name and stages, unless its own were typed. */
  function chooseKind(chosen: PipelineKind): void {
    form.setValue('kind', chosen);
    if (pipeline) return;
    if (name === start.name) form.setValue('name', usualFor(chosen).name);
    if (!hasOwnStages) stages.replace(usualFor(chosen).stages);
  }

  const isEdited = hasOwnStages || name !== start.name || kind !== start.kind;
  return { form, stages, kind, chooseKind, isEdited, saved: save.data };
}
