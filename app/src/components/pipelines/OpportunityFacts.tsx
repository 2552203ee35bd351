import {
  OPPORTUNITY_STATUSES,
  type Opportunity,
  type Pipeline,
} from '@home-care-crm/core/pipelines/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardWords } from '../../hooks/pipelines/useCardWords';
import { useChangeOpportunity } from '../../hooks/pipelines/useOpportunities';
import { useStaff } from '../../hooks/useStaff';
import { openScreen, openThread } from '../../navigation/navigate';
import { Avatar } from '../common/Avatar';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';
import { SelectSheet } from '../common/Select';
import { ChipsField } from '../contacts/form/ChipsField';
import { StageSheet } from './StageSheet';

interface OpportunityFactsProps {
  card: Opportunity;
  pipeline: Pipeline | undefined;
}

/** Who it is and where it stands. Each choice is saved as it is made. */
export function OpportunityFacts({ card, pipeline }: OpportunityFactsProps): ReactElement {
  const { t } = useTranslation();
  const { name, days } = useCardWords(card);
  const { mutate: change } = useChangeOpportunity(card.id);
  const staff = useStaff().data ?? [];
  const [open, setOpen] = useState<'stage' | 'owner'>();
  const close = (): void => setOpen(undefined);
  const stages = pipeline?.stages ?? [];
  const owners = [
    { value: null, label: t('pipelines.opportunity.nobody') },
    ...staff.map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];

  return (
    <>
      <RowCard>
        <Row
          leading={<Avatar name={name} size={36} />}
          label={name}
          hint={t(`common.contactType.${card.contact.type}`)}
          onPress={() => openScreen('Contact', { contactId: card.contactId })}
        />
        <Row
          icon="message-text-outline"
          label={t('pipelines.opportunity.thread')}
          onPress={() => openThread({ threadId: card.contact.threadId })}
        />
      </RowCard>
      <RowCard>
        <Row
          icon="view-column-outline"
          label={t('pipelines.opportunity.stage')}
          hint={t('pipelines.opportunity.inStage', { days })}
          value={stages.find(({ id }) => id === card.stageId)?.name}
          onPress={() => setOpen('stage')}
        />
        <Row
          icon="account-outline"
          label={t('pipelines.opportunity.owner')}
          value={owners.find(({ value }) => value === card.ownerId)?.label}
          onPress={() => setOpen('owner')}
        />
      </RowCard>
      <ChipsField
        label={t('pipelines.opportunity.status')}
        values={OPPORTUNITY_STATUSES}
        labelOf={status => t(`pipelines.status.${status}`)}
        value={card.status}
        onChange={status => change({ status })}
      />
      {open === 'stage' && (
        <StageSheet
          card={card}
          stages={stages}
          onChange={stageId => change({ stageId })}
          onClose={close}
        />
      )}
      <SelectSheet<string | null>
        visible={open === 'owner'}
        title={t('pipelines.opportunity.owner')}
        choices={owners}
        value={card.ownerId}
        onChange={ownerId => change({ ownerId })}
        onClose={close}
      />
    </>
  );
}
