import type { ThreadEvent } from '@home-care-crm/core/conversations/message';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaceCall } from '../../../hooks/calls/usePlaceCall';
import { formatTime } from '../../../i18n/formats';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { Notice } from '../../common/Notice';
import type { ItemProps } from './itemProps';

const ICONS: Record<ThreadEvent['type'], IconName> = {
  assigned: 'account-arrow-right-outline',
  closed: 'check',
  reopened: 'inbox-arrow-up-outline',
  opted_in: 'message-check-outline',
  opted_out: 'message-off-outline',
  merged: 'call-merge',
  split: 'call-split',
};

function describe(event: ThreadEvent, contactName: string, t: TFunction): string {
  if (event.type === 'assigned') {
    const name = event.assigneeName;
    return name ? t('thread.event.assigned', { name }) : t('thread.event.unassigned');
  }
  if (event.type === 'merged' && event.otherName === contactName) {
    return t('thread.event.mergedNamesake');
  }
  if ('otherName' in event) return t(`thread.event.${event.type}`, { name: event.otherName });
  return t(`thread.event.${event.type}`);
}

export function EventLine({
  event,
  message,
  contactId,
  contactName,
}: ItemProps & { event: ThreadEvent }): ReactElement {
  const { t } = useTranslation();
  const placeCall = usePlaceCall();
  const who = message.authorName;
  const tookIt = event.type === 'assigned' && who !== null && event.assigneeName === who;
  const what = tookIt ? t('thread.event.taken') : describe(event, contactName, t);
  const sentence = who ? t('thread.event.by', { what, who }) : what;
  return (
    <View className="gap-2 px-4 py-1.5 desk:px-5">
      <View className="flex-row items-center gap-3">
        <View className="w-8 items-center">
          <Icon name={ICONS[event.type]} size={16} color="quiet" />
        </View>
        <AppText variant="caption" color="quiet" className="flex-1">
          {`${sentence} · ${formatTime(message.createdAt)}`}
        </AppText>
      </View>
      {event.type === 'opted_out' && event.mayMeanShift && (
        <Notice
          tone="warning"
          text={t('thread.event.mayMeanShift')}
          action={{ label: t('thread.callThem'), onPress: () => placeCall({ contactId }) }}
        />
      )}
    </View>
  );
}
