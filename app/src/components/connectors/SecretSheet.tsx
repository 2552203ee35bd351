import type { ConnectorWithSecret } from '@home-care-crm/core/connectors/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { CopyBox } from '../common/Copy';
import { FieldFrame } from '../common/FieldFrame';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

export function EventsAddress({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('channels.connectors.eventsUrl')}>
      <CopyBox text={url} label={t('channels.connectors.copyEventsUrl')} />
    </FieldFrame>
  );
}

interface SecretSheetProps {
  connector: ConnectorWithSecret;
  onClose: () => void;
}

export function SecretSheet({ connector, onClose }: SecretSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      padded
      title={t('channels.connectors.connect', { name: connector.name })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Notice tone="warning" icon="key-outline" text={t('channels.connectors.shownOnce')} />
      <EventsAddress url={connector.eventsUrl} />
      <FieldFrame label={t('channels.connectors.secret')}>
        <CopyBox text={connector.secret} label={t('channels.connectors.copySecret')} />
      </FieldFrame>
    </Sheet>
  );
}
