import type { Opportunity } from '@home-care-crm/core/pipelines/types';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { askToConfirm } from '../../components/common/Confirm';
import { DetailScreen } from '../../components/common/DetailScreen';
import { FormFailure, FormField } from '../../components/common/FormField';
import { IconButton } from '../../components/common/IconButton';
import { Awaiting } from '../../components/common/QueryView';
import { OpportunityFacts } from '../../components/pipelines/OpportunityFacts';
import { useDetailsForm } from '../../hooks/pipelines/useDetailsForm';
import { useDeleteOpportunity, useOpportunity } from '../../hooks/pipelines/useOpportunities';
import { usePipelines } from '../../hooks/pipelines/usePipelines';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/routes';

function OpportunityDetails({ card }: { card: Opportunity }): ReactElement {
  const { t } = useTranslation();
  const pipeline = usePipelines().data?.find(({ id }) => id === card.pipelineId);
  const form = useDetailsForm(card);
  const { isDirty } = form.formState;
  const { mutate: remove, isSuccess: isDeleted } = useDeleteOpportunity(card.id);
  useLeaveGuard(isDirty && !isDeleted);
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  async function askToDelete(): Promise<void> {
    const title = t('pipelines.opportunity.deleteTitle');
    const message = t('pipelines.opportunity.deleteHint');
    if (await askToConfirm({ title, message, confirmLabel: t('common.delete'), danger: true }))
      remove();
  }

  return (
    <DetailScreen
      title={t('pipelines.opportunity.title')}
      subtitle={pipeline?.name}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('pipelines.opportunity.delete')}
          onPress={() => void askToDelete()}
        />
      }
      footer={
        isDirty && (
          <>
            <FormFailure form={form} />
            <Button label={t('common.save')} busy={form.submitting} onPress={form.submit} />
          </>
        )
      }
    >
      <OpportunityFacts card={card} pipeline={pipeline} />
      <FormField
        form={form}
        name="value"
        kind="number"
        icon="cash"
        label={t('pipelines.opportunity.value')}
      />
      <FormField form={form} name="notes" multiline label={t('pipelines.opportunity.notes')} />
    </DetailScreen>
  );
}

export function OpportunityScreen({ route }: ScreenProps<'Opportunity'>): ReactElement {
  const { t } = useTranslation();
  const query = useOpportunity(route.params.opportunityId);
  if (query.data) return <OpportunityDetails card={query.data} />;
  return (
    <DetailScreen title={t('pipelines.opportunity.title')}>
      <Awaiting query={query} />
    </DetailScreen>
  );
}
