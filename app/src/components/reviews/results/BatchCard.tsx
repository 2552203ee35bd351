import type { InviteBatch } from '@home-care-crm/core/reviews/invites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStopBatch } from '../../../hooks/reviews/useInvites';
import { useAccount } from '../../../hooks/useAccount';
import { useNow } from '../../../hooks/useNow';
import { formatDateTime } from '../../../i18n/formats';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Gradient } from '../../common/Gradient';

const SOON_MS = 5 * 60_000;

/** Stopping asks nothing first: each second sends another, and each can be retried. */
export function BatchCard({ batch }: { batch: InviteBatch }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount().business;
  const stop = useStopBatch(batch);
  const now = useNow();
  const { total, queued, nextAt } = batch;
  const done = total - queued;
  const waits = Date.parse(nextAt) - now > SOON_MS;
  const title = waits
    ? t('reviews.batch.waiting', { count: queued })
    : t('reviews.batch.sending', { done, total });

  return (
    <Card className="flex-row items-center gap-3 py-2 pl-4 pr-3">
      <View className="flex-1 py-1">
        <AppText variant="label">{title}</AppText>
        {waits ? (
          <AppText variant="caption" color="secondary">
            {formatDateTime(nextAt, timeZone)}
          </AppText>
        ) : (
          <View
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={total}
            aria-valuenow={done}
            className="mt-2 h-1.5 overflow-hidden rounded-full bg-fill"
          >
            <Gradient
              className="h-full rounded-full"
              style={{ width: `${(100 * done) / total}%` }}
            />
          </View>
        )}
      </View>
      <Button
        variant="tint"
        icon="stop"
        label={t('reviews.batch.stop')}
        busy={stop.isPending}
        onPress={() => stop.mutate()}
      />
    </Card>
  );
}
