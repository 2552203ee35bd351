import { formatPhone } from '@home-care-crm/core/contacts/phone';
import type { Message } from '@home-care-crm/core/conversations/message';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../../hooks/useAccount';
import { formatTime } from '../../../i18n/formats';
import { MessageFiles } from '../../attachments/MessageFiles';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { CHANNEL_ICONS } from '../../common/channelIcons';
import { Pill } from '../../common/Pill';
import { DeliveryLine } from './DeliveryLine';
import type { ItemProps } from './itemProps';
import { LinkedText, NoteText } from './LinkedText';

const VOICES = {
  contact: { ground: '', avatar: undefined, pill: 'neutral' },
  agency: { ground: 'bg-staff', avatar: 'tint', pill: 'tint' },
  note: { ground: 'bg-note', avatar: 'warning', pill: 'warning' },
} as const;

function Words({ body, kind, origin }: Message): ReactElement {
  // A tap on an invitation's link would count as the family's own.
  if (origin === 'invite') return <AppText selectable>{body}</AppText>;
  return kind === 'note' ? <NoteText text={body} /> : <LinkedText text={body} />;
}

export function MessageRow(item: ItemProps): ReactElement {
  const { message, continues, contactName, mainPhone } = item;
  const { t } = useTranslation();
  const { business } = useAccount();
  const { channel, origin, phone, body } = message;
  const isInbound = message.direction === 'in' && channel !== null;
  const voice = channel ? VOICES[isInbound ? 'contact' : 'agency'] : VOICES.note;
  const name = isInbound ? contactName : (message.authorName ?? business.name);
  const facts = [
    formatTime(message.createdAt),
    (origin === 'auto' || origin === 'invite' || origin === 'campaign') &&
      t(`thread.origin.${origin}`),
    phone !== mainPhone && phone && formatPhone(phone, business.country),
  ];

  return (
    <View
      className={`flex-row gap-3 px-4 pb-2 desk:px-5 ${continues ? '' : 'pt-2.5'} ${voice.ground}`}
    >
      <View className="w-8">
        {!continues && <Avatar name={name} size={32} tone={voice.avatar} />}
      </View>
      <View className="flex-1 gap-0.5">
        {!continues && (
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="label" numberOfLines={1} className="shrink">
              {name}
            </AppText>
            <Pill
              tone={voice.pill}
              icon={channel ? CHANNEL_ICONS[channel].name : 'lock'}
              label={
                channel ? (message.sourceName ?? t(`common.channel.${channel}`)) : t('thread.note')
              }
            />
            <AppText variant="caption" color="secondary">
              {facts.filter(Boolean).join(' · ')}
            </AppText>
          </View>
        )}
        {body !== '' && <Words {...message} />}
        {message.attachments.length > 0 && <MessageFiles attachments={message.attachments} />}
        {!isInbound && <DeliveryLine {...item} />}
      </View>
    </View>
  );
}
