import type { CircleMember } from '@home-care-crm/core/contacts/circle';
import type { Contact } from '@home-care-crm/core/contacts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContactName } from '../../../hooks/useContactName';
import { formatRecent } from '../../../i18n/formats';
import { openThread } from '../../../navigation/navigate';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Touchable } from '../../common/Touchable';
import { snippetOf } from '../../inbox/rowFacts';
import { useShortName } from './useShortName';

interface MemberCardProps {
  owner: Contact;
  member: CircleMember;
  onMenu?: () => void;
}

/** Someone in a care circle with their latest message. It opens their thread. */
export function MemberCard({ owner, member, onMenu }: MemberCardProps): ReactElement {
  const { t } = useTranslation();
  const { contact, role, via, lastMessage, lastMessageAt } = member;
  const name = useContactName()(contact);
  const tie = t(`contacts.role.${role}`, { name: useShortName()(via ?? owner) });
  const isClient = contact.type === 'client' && role !== 'client';
  const about = isClient ? `${tie} · ${t('common.contactType.client')}` : tie;
  const latest = lastMessage
    ? snippetOf(lastMessage) || t(`common.channel.${lastMessage.channel}`)
    : t('contacts.circle.noMessages');
  return (
    <View>
      <Touchable
        feel="card"
        aria-label={`${name}, ${about}, ${latest}`}
        className="gap-2 rounded-xl border border-line bg-white p-3 hover:bg-page"
        onPress={() => openThread({ threadId: contact.threadId })}
      >
        <View className="flex-row items-center gap-2">
          <Avatar name={name} size={32} />
          <View className="flex-1">
            <AppText variant="label" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {about}
            </AppText>
          </View>
          <View className="w-6 items-end">
            {!onMenu && <Icon name="chevron-right" size={20} color="quiet" />}
          </View>
        </View>
        <View className="flex-row items-center gap-2">
          <AppText variant="caption" color="secondary" numberOfLines={1} className="flex-1">
            {latest}
          </AppText>
          {lastMessage && (
            <AppText variant="caption" color="quiet">
              {formatRecent(lastMessageAt)}
            </AppText>
          )}
        </View>
      </Touchable>
      {onMenu && (
        <IconButton
          variant="bare"
          icon="dots-horizontal"
          label={t('contacts.circle.more', { name })}
          className="absolute right-1 top-1"
          onPress={onMenu}
        />
      )}
    </View>
  );
}
