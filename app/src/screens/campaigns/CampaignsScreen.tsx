import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CampaignsOffline, CampaignStatusPill } from '../../components/campaigns/CampaignParts';
import { Button } from '../../components/common/Button';
import { DetailScreen } from '../../components/common/DetailScreen';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Row } from '../../components/common/Row';
import { ConnectNumberPrompt } from '../../components/numbers/ConnectNumberPrompt';
import { useCampaigns } from '../../hooks/campaigns/useCampaigns';
import { useAccount } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { formatDateTime } from '../../i18n/formats';
import { openScreen } from '../../navigation/navigate';

export function CampaignsScreen(): ReactElement {
  const { t } = useTranslation();
  const { businessNumber, timeZone } = useAccount().business;
  const { query } = useCampaigns();
  const isOnline = useOnline();
  if (!businessNumber) {
    return (
      <DetailScreen title={t('campaigns.title')}>
        <ConnectNumberPrompt />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen
      title={t('campaigns.title')}
      scroll={false}
      toolbar={isOnline ? undefined : <CampaignsOffline />}
      footer={
        <Button
          icon="plus"
          label={t('campaigns.new')}
          disabled={!isOnline}
          onPress={() => openScreen('CampaignForm')}
        />
      }
    >
      <PagedList
        joined
        query={query}
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title={t('campaigns.empty')}
            hint={t('campaigns.emptyHint')}
          />
        }
        renderRow={({ id, name, status, recipientCount: count, scheduledAt, createdAt }) => (
          <Row
            icon="bullhorn-outline"
            label={name}
            hint={`${t('campaigns.recipients', { count })} · ${formatDateTime(scheduledAt ?? createdAt, timeZone)}`}
            trailing={<CampaignStatusPill status={status} />}
            onPress={() => openScreen('Campaign', { campaignId: id })}
          />
        )}
      />
    </DetailScreen>
  );
}
