import { LIMITS } from '@home-care-crm/core/common/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InviteDraft } from '../../../hooks/reviews/useInviteDraft';
import { useAccount } from '../../../hooks/useAccount';
import { useOnline } from '../../../hooks/useOnline';
import { formatTime } from '../../../i18n/formats';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { ConnectNumberPrompt } from '../../numbers/ConnectNumberPrompt';
import { ReviewLinkNotice } from '../ReviewLinkNotice';

interface SendControlsProps {
  draft: InviteDraft;
  onLeave?: () => void;
}

/** The Send button, under whatever stands in its way. */
export function SendControls({ draft, onLeave }: SendControlsProps): ReactElement {
  const { t } = useTranslation();
  const { reviewLink, businessNumber, timeZone } = useAccount().business;
  const online = useOnline();
  const { recipients, preview, error, sending } = draft;
  const count = recipients.length;
  const tooLong = recipients.find(({ text }) => text.length > LIMITS.textCharacters);
  const canSend = Boolean(online && reviewLink && businessNumber && count > 0 && !tooLong);
  const time = canSend && preview?.opensAt ? formatTime(preview.opensAt, timeZone) : null;
  const label = count === 0 ? t('reviews.send.none') : t('reviews.send.count', { count });

  return (
    <View className="gap-2">
      <ReviewLinkNotice onLeave={onLeave} />
      {reviewLink && !businessNumber ? <ConnectNumberPrompt compact /> : null}
      {!online && <Notice icon="cloud-off-outline" text={t('reviews.send.offline')} />}
      {online && error && (
        <Notice
          tone="danger"
          text={error.message}
          action={{ label: t('common.retry'), onPress: draft.reload }}
        />
      )}
      {tooLong && <Notice tone="danger" text={t('reviews.send.tooLong', { name: tooLong.name })} />}
      {canSend && preview?.countsClicks === false && (
        <AppText variant="caption" color="secondary">
          {t('reviews.send.noClicks')}
        </AppText>
      )}
      <Button
        icon={time ? 'clock-outline' : 'send'}
        label={time ? t('reviews.send.at', { time }) : label}
        disabled={!canSend}
        busy={sending}
        onPress={() => draft.send({ sendNow: false })}
      />
      {time && (
        <View className="-my-2 flex-row items-center justify-between gap-3">
          <AppText variant="caption" color="secondary" className="shrink">
            {t('reviews.send.night', { count })}
          </AppText>
          <Button
            variant="link"
            label={t('reviews.send.now')}
            disabled={sending}
            onPress={() => draft.send({ sendNow: true })}
          />
        </View>
      )}
    </View>
  );
}
