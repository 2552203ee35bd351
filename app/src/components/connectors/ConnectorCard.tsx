import type { Connector, ConnectorWithSecret } from '@home-care-crm/core/connectors/types';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { connectorRequests } from '../../hooks/channels/useConnectors';
import { formatDateTime } from '../../i18n/formats';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CHANNEL_ICONS } from '../common/channelIcons';
import { askToConfirm } from '../common/Confirm';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { MenuSheet } from '../common/Sheet';
import { toastError } from '../common/Toasts';
import { EventsAddress } from './SecretSheet';

interface ConnectorCardProps {
  connector: Connector;
  onEdit: () => void;
  onSecret: (connector: ConnectorWithSecret) => void;
}

export function ConnectorCard({ connector, onEdit, onSecret }: ConnectorCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, replyUrl, lastEventAt } = connector;
  const [menuOpen, setMenuOpen] = useState(false);
  const check = useMutation({ mutationFn: () => connectorRequests.check(id) });

  const confirm = (action: 'newSecret' | 'remove'): Promise<boolean> =>
    askToConfirm({
      title: t(`channels.connectors.${action}Title`, { name }),
      message: t(`channels.connectors.${action}Hint`),
      confirmLabel: t(`channels.connectors.${action}`),
      danger: true,
    });

  async function replaceSecret(): Promise<void> {
    if (await confirm('newSecret')) onSecret(await connectorRequests.replaceSecret(id));
  }

  async function remove(): Promise<void> {
    if (await confirm('remove')) await connectorRequests.remove(id);
  }

  return (
    <Card className="pb-4 pt-1">
      <Row
        icon="power-plug-outline"
        label={name}
        hint={
          lastEventAt
            ? t('channels.connectors.lastEvent', { time: formatDateTime(lastEventAt) })
            : t('channels.connectors.noEvent')
        }
        trailing={
          <IconButton
            icon="dots-horizontal"
            label={t('channels.connectors.manage', { name })}
            onPress={() => setMenuOpen(true)}
          />
        }
      />
      <View className="gap-3 px-4">
        <View className="flex-row flex-wrap gap-2">
          {connector.channels.map(channel => (
            <Pill
              key={channel}
              tone="tint"
              icon={CHANNEL_ICONS[channel].name}
              label={t(`channels.connectors.channel.${channel}`)}
            />
          ))}
          {connector.carriesTexts && (
            <Pill tone="success" label={t('channels.connectors.carriesTexts')} />
          )}
          {!replyUrl && (
            <Pill tone="neutral" icon="lock" label={t('channels.connectors.readOnly')} />
          )}
        </View>
        <EventsAddress url={connector.eventsUrl} />
        {replyUrl && (
          <Button
            variant="tint"
            size="medium"
            label={t('channels.connectors.check')}
            busy={check.isPending}
            onPress={() => check.mutate()}
          />
        )}
        {check.data && (
          <Notice tone={check.data.ok ? 'success' : 'danger'} text={check.data.message} />
        )}
      </View>
      <MenuSheet
        visible={menuOpen}
        title={name}
        onClose={() => setMenuOpen(false)}
        actions={[
          { icon: 'pencil-outline', label: t('common.edit'), onPress: onEdit },
          {
            icon: 'key-outline',
            label: t('channels.connectors.newSecret'),
            onPress: () => void replaceSecret().catch(toastError),
          },
          {
            icon: 'trash-can-outline',
            tone: 'danger',
            label: t('channels.connectors.remove'),
            onPress: () => void remove().catch(toastError),
          },
        ]}
      />
    </Card>
  );
}
