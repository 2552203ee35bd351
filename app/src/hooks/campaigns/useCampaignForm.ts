import { campaignSchema, type CampaignInput } from '@home-care-crm/core/campaigns/schemas';
import type { Campaign } from '@home-care-crm/core/campaigns/types';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { askToConfirm } from '../../components/common/Confirm';
import { useCheckedForm, type CheckedForm } from '../useCheckedForm';
import { useLeaveGuard } from '../useLeaveGuard';
import { countRecipients, submitCampaign } from './useCampaigns';

export type CampaignForm = CheckedForm<CampaignInput>;

async function confirmSending({ audience, scheduledAt }: CampaignInput): Promise<boolean> {
  return askToConfirm({
    icon: 'bullhorn-outline',
    title: t('campaigns.confirm', { count: await countRecipients(audience) }),
    message: t('campaigns.confirmHint'),
    confirmLabel: t(scheduledAt ? 'campaigns.later' : 'campaigns.now'),
  });
}

export function useCampaignForm(
  draft: Campaign | undefined,
  onSaved: (campaign: Campaign) => void,
): CampaignForm {
  const [saved, setSaved] = useState<Campaign>();
  const form = useCheckedForm<CampaignInput>({
    schema: campaignSchema,
    defaults: {
      name: draft?.name ?? '',
      body: draft?.body ?? '',
      audience: draft?.audience ?? { types: ['client'], tags: [] },
      scheduledAt: draft?.scheduledAt ?? null,
      draft: false,
    },
    async onSubmit(input) {
      if (input.draft || (await confirmSending(input)))
        setSaved(await submitCampaign(input, draft?.id));
    },
  });
  useLeaveGuard(form.formState.isDirty && !saved);
  // Only once the guard is off.
  useEffect(() => saved && onSaved(saved), [saved, onSaved]);
  return form;
}
