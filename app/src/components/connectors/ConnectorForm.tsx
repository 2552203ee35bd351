import { connectorSchema } from '@home-care-crm/core/connectors/schemas';
import {
  CONNECTOR_CHANNELS,
  type Connector,
  type ConnectorWithSecret,
} from '@home-care-crm/core/connectors/types';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { connectorRequests } from '../../hooks/channels/useConnectors';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { CHANNEL_ICONS } from '../common/channelIcons';
import { Chip, ChipRow } from '../common/Chip';
import { FieldFrame } from '../common/FieldFrame';
import { FormField } from '../common/FormField';
import { FormSheet } from '../common/FormSheet';
import { SwitchRow } from '../common/Toggles';

interface ConnectorFormProps {
  /** Left out for a new one. */
  connector?: Connector;
  onCreated: (connector: ConnectorWithSecret) => void;
  onClose: () => void;
}

export function ConnectorForm({ connector, onCreated, onClose }: ConnectorFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema: connectorSchema,
    defaults: {
      name: connector?.name ?? '',
      channels: connector?.channels ?? ['social'],
      replyUrl: connector?.replyUrl ?? '',
      carriesTexts: connector?.carriesTexts ?? false,
    },
    async onSubmit(values) {
      if (connector) await connectorRequests.change(connector.id, values);
      else onCreated(await connectorRequests.create(values));
      onClose();
    },
  });
  const channels = useController({ control: form.control, name: 'channels' });
  const texts = useController({ control: form.control, name: 'carriesTexts' });
  const chosen = channels.field.value;

  return (
    <FormSheet
      title={connector?.name ?? t('channels.connectors.add')}
      submitLabel={t(connector ? 'common.save' : 'channels.connectors.create')}
      form={form}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="name"
        kind="name"
        label={t('channels.connectors.name')}
        hint={t('channels.connectors.nameHint')}
      />
      <FieldFrame
        label={t('channels.connectors.brings')}
        error={channels.fieldState.error?.message}
      >
        <ChipRow wrap>
          {CONNECTOR_CHANNELS.map(channel => (
            <Chip
              key={channel}
              icon={CHANNEL_ICONS[channel].name}
              label={t(`channels.connectors.channel.${channel}`)}
              selected={chosen.includes(channel)}
              onPress={() => {
                const others = chosen.filter(each => each !== channel);
                channels.field.onChange(chosen.includes(channel) ? others : [...others, channel]);
                if (channel === 'sms') texts.field.onChange(false);
              }}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <FormField
        form={form}
        name="replyUrl"
        kind="url"
        icon="link-variant"
        label={t('channels.connectors.replyUrl')}
        hint={t('channels.connectors.replyUrlHint')}
      />
      {chosen.includes('sms') && (
        <View className="-mx-4">
          <SwitchRow
            label={t('channels.connectors.carriesTexts')}
            hint={t('channels.connectors.carriesTextsHint')}
            checked={texts.field.value ?? false}
            onChange={texts.field.onChange}
          />
        </View>
      )}
    </FormSheet>
  );
}
