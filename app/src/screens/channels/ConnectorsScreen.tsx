import type { Connector, ConnectorWithSecret } from '@home-care-crm/core/connectors/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { DetailScreen } from '../../components/common/DetailScreen';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { ConnectorCard } from '../../components/connectors/ConnectorCard';
import { ConnectorForm } from '../../components/connectors/ConnectorForm';
import { SecretSheet } from '../../components/connectors/SecretSheet';
import { useConnectors } from '../../hooks/channels/useConnectors';

export function ConnectorsScreen(): ReactElement {
  const { t } = useTranslation();
  const connectors = useConnectors();
  const [form, setForm] = useState<{ connector?: Connector } | null>(null);
  const [revealed, setRevealed] = useState<ConnectorWithSecret | null>(null);
  const add = { label: t('channels.connectors.add'), onPress: () => setForm({}) };

  function list(items: Connector[]): ReactElement {
    if (items.length === 0) {
      return (
        <EmptyState
          icon="power-plug-outline"
          title={t('channels.connectors.none')}
          hint={t('channels.connectors.noneHint')}
          action={add}
        />
      );
    }
    return (
      <>
        {items.map(connector => (
          <ConnectorCard
            key={connector.id}
            connector={connector}
            onEdit={() => setForm({ connector })}
            onSecret={setRevealed}
          />
        ))}
      </>
    );
  }

  return (
    <DetailScreen
      title={t('channels.connectors.title')}
      footer={connectors.data?.items.length ? <Button icon="plus" {...add} /> : null}
    >
      <QueryView query={connectors}>{page => list(page.items)}</QueryView>
      {form && <ConnectorForm {...form} onCreated={setRevealed} onClose={() => setForm(null)} />}
      {revealed && <SecretSheet connector={revealed} onClose={() => setRevealed(null)} />}
    </DetailScreen>
  );
}
