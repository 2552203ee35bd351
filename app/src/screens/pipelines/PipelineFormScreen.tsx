import { PIPELINE_KINDS, type Pipeline } from '@home-care-crm/core/pipelines/types';
import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { RowCard, Section } from '../../components/common/Card';
import { askToConfirm } from '../../components/common/Confirm';
import { DetailScreen } from '../../components/common/DetailScreen';
import { FormFailure, FormField } from '../../components/common/FormField';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { SwitchRow } from '../../components/common/Toggles';
import { ChipsField } from '../../components/contacts/form/ChipsField';
import { NoResults } from '../../components/common/EmptyState';
import { StageFields } from '../../components/pipelines/StageFields';
import { usePipelineForm, type PipelineForm } from '../../hooks/pipelines/usePipelineForm';
import {
  useDeletePipeline,
  usePipelines,
  useWaitingLeads,
} from '../../hooks/pipelines/usePipelines';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack, openTab } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/routes';

function EarlierLeads({ form, kind }: Pick<PipelineForm, 'form' | 'kind'>): ReactElement | null {
  const { t } = useTranslation();
  const count = useWaitingLeads()?.[kind];
  const { field } = useController({ control: form.control, name: 'includeLeads' });
  if (!count) return null;
  return (
    <RowCard>
      <SwitchRow
        label={t('pipelines.form.earlierLeads', { count })}
        hint={t('pipelines.form.earlierLeadsHint')}
        checked={field.value}
        onChange={field.onChange}
      />
    </RowCard>
  );
}

interface PipelineEditorProps {
  pipeline?: Pipeline;
  onDelete?: () => void;
}

function PipelineEditor({ pipeline, onDelete }: PipelineEditorProps): ReactElement {
  const { t } = useTranslation();
  const { form, stages, kind, chooseKind, isEdited, saved } = usePipelineForm(pipeline);
  const isNew = !pipeline;
  useLeaveGuard(isEdited && !saved);
  useEffect(() => {
    if (saved && isNew) openTab('Pipelines', { pipelineId: saved.id });
    else if (saved) goBack();
  }, [saved, isNew]);

  return (
    <DetailScreen
      title={t(isNew ? 'pipelines.form.newTitle' : 'pipelines.edit')}
      actions={
        onDelete && (
          <IconButton
            icon="trash-can-outline"
            label={t('pipelines.form.delete')}
            onPress={onDelete}
          />
        )
      }
      footer={
        <>
          <FormFailure form={form} />
          <Button
            label={t(isNew ? 'pipelines.create' : 'common.save')}
            busy={form.submitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <ChipsField
        label={t('pipelines.form.kind')}
        values={PIPELINE_KINDS}
        labelOf={own => t(`pipelines.kind.${own}`)}
        value={kind}
        onChange={chooseKind}
      />
      <AppText variant="small" color="secondary" className="-mt-2">
        {t(`pipelines.form.lands.${kind}`)}
      </AppText>
      <FormField form={form} name="name" label={t('pipelines.form.name')} />
      {isNew && <EarlierLeads form={form} kind={kind} />}
      <Section title={t('pipelines.form.stages')}>
        <StageFields form={form} stages={stages} pipelineId={pipeline?.id} />
      </Section>
    </DetailScreen>
  );
}

export function PipelineFormScreen({ route }: ScreenProps<'PipelineForm'>): ReactElement | null {
  const { t } = useTranslation();
  const pipelineId = route.params?.pipelineId;
  const query = usePipelines();
  const pipeline = query.data?.find(({ id }) => id === pipelineId);
  const { mutate: remove, isSuccess: isDeleted } = useDeletePipeline(pipelineId);
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  async function askToDelete(): Promise<void> {
    const title = t('pipelines.form.deleteTitle', { name: pipeline?.name });
    if (await askToConfirm({ title, confirmLabel: t('common.delete'), danger: true })) remove();
  }

  if (isDeleted) return null;
  if (!pipelineId) return <PipelineEditor />;
  if (pipeline) return <PipelineEditor pipeline={pipeline} onDelete={() => void askToDelete()} />;
  return (
    <DetailScreen title={t('pipelines.edit')}>
      <QueryView query={query}>{() => <NoResults hint={t('pipelines.form.gone')} />}</QueryView>
    </DetailScreen>
  );
}
