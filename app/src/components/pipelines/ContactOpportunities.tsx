import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddOpportunity, useOpportunities } from '../../hooks/pipelines/useOpportunities';
import { usePipelines } from '../../hooks/pipelines/usePipelines';
import { openScreen } from '../../navigation/navigate';
import { FactRow } from '../contacts/FactRow';
import { PipelineSheet } from './PipelineSheet';

interface ContactOpportunitiesProps {
  contactId: string;
  /** Called before another screen opens, so that a sheet round this can close. */
  onLeave?: () => void;
}

/** A person's opportunities, with a way to add one. */
export function ContactOpportunities({
  contactId,
  onLeave,
}: ContactOpportunitiesProps): ReactElement | null {
  const { t } = useTranslation();
  const pipelines = usePipelines().data;
  const { items } = useOpportunities({ contactId });
  const add = useAddOpportunity();
  const [choosing, setChoosing] = useState(false);
  if (!pipelines) return null;

  return (
    <>
      {items.map(({ id, pipelineId, stageId, status }) => {
        const pipeline = pipelines.find(candidate => candidate.id === pipelineId);
        const stage = pipeline?.stages.find(candidate => candidate.id === stageId);
        return (
          <FactRow
            key={id}
            icon="view-column-outline"
            label={pipeline?.name ?? t('pipelines.pipeline')}
            value={status === 'open' && stage ? stage.name : t(`pipelines.status.${status}`)}
            onPress={() => {
              onLeave?.();
              openScreen('Opportunity', { opportunityId: id });
            }}
          />
        );
      })}
      <FactRow
        icon="plus"
        label={t('pipelines.title')}
        value={t('pipelines.addRow')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <PipelineSheet
          title={t('pipelines.addRow')}
          pipelines={pipelines}
          onChange={pipelineId => add.mutate({ pipelineId, contactId })}
          onClose={() => {
            setChoosing(false);
            if (pipelines.length === 0) onLeave?.();
          }}
        />
      )}
    </>
  );
}
