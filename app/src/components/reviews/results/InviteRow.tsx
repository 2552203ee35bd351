import type { ReviewInvite } from '@home-care-crm/core/reviews/invites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRetryInvite } from '../../../hooks/reviews/useInvites';
import { useAccount } from '../../../hooks/useAccount';
import { useContactName } from '../../../hooks/useContactName';
import { openThread } from '../../../navigation/navigate';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Button } from '../../common/Button';
import { Pill } from '../../common/Pill';
import { Touchable } from '../../common/Touchable';
import { inviteFacts } from './inviteFacts';

function RetryButton({ messageId, name }: { messageId: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const retry = useRetryInvite(messageId);
  return (
    <Button
      variant="link"
      label={t('reviews.invites.retry')}
      aria-label={t('reviews.invites.retryFor', { name })}
      busy={retry.isPending}
      onPress={() => retry.mutate()}
    />
  );
}

export function InviteRow({ invite }: { invite: ReviewInvite }): ReactElement {
  const { t } = useTranslation();
  const nameOf = useContactName();
  const { pill, line, canRetry } = inviteFacts(invite, useAccount().business.timeZone);
  const { contact, messageId } = invite;
  const name = contact ? nameOf(contact) : t('reviews.invites.deleted');
  const retryId = canRetry ? messageId : null;

  return (
    <View className="flex-row items-center hover:bg-page">
      <Touchable
        feel="row"
        disabled={!contact}
        className="min-h-14 flex-1 flex-row items-center gap-3 px-3 py-2 web:!-outline-offset-2"
        onPress={() => {
          if (contact)
            openThread({ threadId: contact.threadId, messageId: messageId ?? undefined });
        }}
      >
        <Avatar name={contact ? name : ''} size={36} tone={contact ? undefined : 'neutral'} />
        <View className="flex-1">
          <AppText variant="strong" color={contact ? 'ink' : 'secondary'} numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {line}
          </AppText>
        </View>
        {!retryId && <Pill {...pill} />}
      </Touchable>
      {retryId && (
        <View className="flex-row items-center gap-2 pr-3">
          <RetryButton messageId={retryId} name={name} />
          <Pill {...pill} />
        </View>
      )}
    </View>
  );
}
