import { CONTACT_TYPES } from '@home-care-crm/core/contacts/types';
import { CHANNELS } from '@home-care-crm/core/conversations/channels';
import { INBOX_FOLDERS, type InboxView } from '@home-care-crm/core/conversations/inboxView';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIRST_VIEW, isNarrowed } from '../../hooks/inbox/useInboxRequest';
import { Button } from '../common/Button';
import { Section } from '../common/Card';
import { CHANNEL_ICONS } from '../common/channelIcons';
import { Chip, ChipRow } from '../common/Chip';
import { Sheet } from '../common/Sheet';

interface FilterSheetProps {
  view: InboxView;
  onChange: (view: InboxView) => void;
  onClose: () => void;
}

/** Each choice applies at once, so the list behind shows its effect. */
export function FilterSheet({ view, onChange, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <View className="flex-row gap-2">
      <Button
        variant="quiet"
        label={t('inbox.filters.clear')}
        className="flex-1"
        disabled={!isNarrowed(view)}
        onPress={() => onChange({ ...FIRST_VIEW, filter: view.filter })}
      />
      <Button label={t('common.done')} className="flex-1" onPress={onClose} />
    </View>
  );

  return (
    <Sheet visible padded title={t('inbox.filters.title')} footer={footer} onClose={onClose}>
      <Section title={t('inbox.filters.channel')}>
        <ChipRow wrap>
          {CHANNELS.map(channel => (
            <Chip
              key={channel}
              icon={CHANNEL_ICONS[channel].name}
              label={t(`common.channel.${channel}`)}
              selected={channel === view.channel}
              onPress={() =>
                onChange({ ...view, channel: channel === view.channel ? undefined : channel })
              }
            />
          ))}
        </ChipRow>
      </Section>
      <Section title={t('inbox.filters.type')}>
        <ChipRow wrap>
          {CONTACT_TYPES.map(type => (
            <Chip
              key={type}
              label={t(`common.contactType.${type}`)}
              selected={type === view.type}
              onPress={() => onChange({ ...view, type: type === view.type ? undefined : type })}
            />
          ))}
        </ChipRow>
      </Section>
      <Section title={t('inbox.filters.status')}>
        <ChipRow wrap>
          {INBOX_FOLDERS.map(status => (
            <Chip
              key={status}
              label={t(`inbox.folder.${status}`)}
              selected={status === view.status}
              onPress={() => onChange({ ...view, status })}
            />
          ))}
        </ChipRow>
      </Section>
    </Sheet>
  );
}
